package expo.modules.touchlock.engine

import kotlin.test.assertEquals
import kotlin.test.assertFailsWith

class CodecTest {
    private val host = FakeHost()

    fun `a number reads the same as an Int, a Long or a Double`() {
        for (thirty in listOf<Any>(30, 30L, 30.0)) {
            assertEquals(30, decodeConfig(config("timerMinutes" to thirty)).timerMinutes)
        }
    }

    fun `an instant keeps every millisecond`() {
        assertEquals(1_799_323_200_123L, decodePlan(plan("premiumUntil" to 1_799_323_200_123.0)).premiumUntil)
    }

    fun `a malformed value is refused by name`() {
        fun message(call: () -> Unit) = assertFailsWith<IllegalArgumentException>(block = call).message
        assertEquals(
            "config.timerMinutes must be a whole number in 1..1440",
            message { host.bridge.placeOverlay(config("timerMinutes" to 2.5)) },
        )
        assertEquals(
            "plan.free.size must be one of s, m, l",
            message { host.bridge.setPlan(plan("free" to settings("size" to "huge"))) },
        )
        assertEquals("plan.words must be an object", message { host.bridge.setPlan(plan("words" to null)) })
        assertEquals(emptyMap(), host.files)
    }

    fun `a stored plan serves the tile in a new process`() {
        host.bridge.setPlan(
            plan(
                "shortcuts" to listOf(mapOf("id" to "car", "label" to "Car", "config" to config("momentId" to "car"))),
            ),
        )
        host.restart()
        assertEquals(Outcome.Done, host.engine.quickStart("car"))
        assertEquals("car", host.bridge.getStatus()["momentId"])
    }

    fun `a plan that is damaged or of an unknown version is as good as none`() {
        for (stored in listOf("damaged", SerialisedMaps.print(plan("version" to 2)))) {
            host.files[StoredFile.Plan] = stored
            host.restart()
            assertEquals(Outcome.NoPlan, host.engine.quickStart(null))
        }
        assertEquals(emptyList(), host.failures)
    }

    fun `a record reaches the app the same from memory and from disk`() {
        host.bridge.setPlan(plan())
        host.lock("momentId" to "cartoon", "timerMinutes" to 5.0)
        host.tap(Point(50.0, 200.0))
        host.pass(6 * MINUTE_MS)
        val expected = mapOf(
            "version" to 1,
            "id" to "id1-ended-300000",
            "kind" to "ended",
            "sessionId" to "id1",
            "childId" to "mia",
            "momentId" to "cartoon",
            "startedAt" to START_WALL_MS.toDouble(),
            "lockedAt" to START_WALL_MS.toDouble(),
            "keepCall" to false,
            "soundOnScreenOff" to false,
            "durationMs" to 300_000.0,
            "tapsCaught" to 1,
            "endReason" to "timer",
        )
        assertEquals(listOf(expected), host.bridge.readJournal())
        host.restart()
        assertEquals(listOf(expected), host.bridge.readJournal())
    }
}
