package expo.modules.touchlock.engine

import kotlin.random.Random
import kotlin.test.assertEquals
import kotlin.test.assertTrue

class RandomUseTest {
    private val windows =
        listOf(
            "own",
            "video",
            "launcher",
            "keyboard",
            "dialler",
            "clock",
            "com.android.systemui",
            "com.android.emergency",
        )

    fun `no sequence of inputs makes the engine throw or draw a control off the screen`() {
        val drawnItemIds = HashSet<String>()
        for (seed in 1..150) {
            val host = FakeHost()
            val random = Random(seed)
            repeat(1_500) {
                random.act(host)
                host.failures.firstOrNull()?.let { throw AssertionError("seed $seed", it) }
                if (host.shown == null) return@repeat
                host.scene.mapTo(drawnItemIds) { it.id.substringBefore('-') }
                val safeArea = host.display.safeArea
                for (item in host.scene.filter { it is SceneItem.Text || it.id in setOf("ghost", "sleepy", "next") }) {
                    assertTrue(safeArea.union(item.rect) == safeArea, "seed $seed: $item")
                }
            }
        }
        val expectedItemIds = "ghost remove note chip fiveMore endGently seeOptions badge sleepy next blackout veil " +
            "track trackArrow knob holdRing emergencyRing sparkle"
        assertEquals(expectedItemIds.split(' ').toSet(), drawnItemIds)
    }

    private fun Random.oneIn(n: Int) = nextInt(n) == 0

    private fun Random.act(host: FakeHost) {
        val engine = host.engine
        val ghost = host.scene.find { it.id == "ghost" }?.rect?.centre ?: Point(0.0, 0.0)
        val point = if (oneIn(2)) ghost else Point(nextDouble(host.display.width), nextDouble(host.display.height))
        when (nextInt(16)) {
            0 -> host.bridge.setPlan(anyPlan())
            1 -> host.bridge.placeOverlay(anyConfig())
            2 -> repeat(2) { host.tap(point) }
            3, 4, 5 -> engine.handle(Input.Touch(TouchPhase.entries.random(this), nextInt(3), point, host.now))
            6 -> engine.onKey(Key.entries.random(this), oneIn(3))
            7 -> engine.handle(Input.Motion(nextDouble(40.0), 0.0, 9.8))
            8 -> engine.handle(Input.WindowShown(windows.random(this), listOf("Main", "InCall", "Alarm").random(this)))
            9 -> engine.handle(Input.ActionChosen(Control.entries.random(this)))
            10 -> changePhone(host)
            11 -> host.pass(nextLong(if (oneIn(8)) 100_000 else 3_000))
            12 -> if (oneIn(20)) host.restart()
            else -> host.pass(nextLong(700))
        }
    }

    private fun Random.anyPlan() = plan(
        "childChip" to "Mia".repeat(nextInt(1, 30)).takeIf { oneIn(2) },
        "premiumUntil" to (START_WALL_MS * 2.0).takeUnless { oneIn(3) },
        "cap" to mapOf("perDay" to 1, "extra" to emptyMap<String, Int>()),
        "premium" to settings(
            "position" to GhostPosition.entries.random(this).wireName,
            "size" to GhostSize.entries.random(this).wireName,
            "unlockGesture" to UnlockGesture.entries.random(this).wireName,
            "volumeLimit" to nextInt(101).takeIf { oneIn(2) },
        ),
    )

    private fun Random.anyConfig() = config().mapValues { (_, value) -> if (value is Boolean) oneIn(4) else value } +
        mapOf(
            "timerMinutes" to nextInt(1, 3).takeIf { oneIn(2) },
            "endAction" to EndAction.entries.random(this).wireName,
            "next" to NextActivity.entries.random(this).wireName,
        )

    private fun Random.changePhone(host: FakeHost) {
        val (width, height) = listOf(320.0 to 568.0, 568.0 to 320.0, 412.0 to 892.0, 1280.0 to 800.0).random(this)
        host.display = Display(width, height, Rect(0.0, 24.0, width, height - 72), fontScale = 1.0)
        host.conditions =
            Conditions(!oneIn(30), !oneIn(30), !oneIn(8), oneIn(8), oneIn(8), oneIn(20), oneIn(10), oneIn(10), oneIn(5))
        host.engine.handle(Input.PhoneChanged)
    }
}
