package expo.modules.touchlock.engine

import kotlin.test.assertEquals

class FailureTest {
    private fun lockedWithBroken(method: String) = FakeHost().apply {
        bridge.setPlan(plan())
        lock("timerMinutes" to 5, "targetPackage" to "video")
        during = { check(it != method) }
        tap(Point(50.0, 200.0))
        engine.handle(Input.WindowShown("com.android.systemui", "android.widget.FrameLayout"))
        engine.handle(Input.WindowShown("camera", "CameraActivity"))
        pass(6 * MINUTE_MS)
    }

    fun `whichever call to the phone throws, the phone is freed and the parent told`() {
        for (method in "conditions display paint closeShade isLaunchable open volume pause turnOff".split(' ')) {
            val host = lockedWithBroken(method)
            assertEquals(null, host.shown, method)
            assertEquals(Listening(windows = false, keys = false, motion = false), host.listening, method)
            assertEquals(10, host.level, method)
            assertEquals(listOf("StoppedByFailure"), host.notices, method)
            assertEquals(listOf("ended"), host.bridge.readJournal().map { it["kind"] }, method)
        }
    }

    fun `a failure to reach the app's JavaScript does not disturb the lock`() {
        for (method in listOf("emit", "wake")) {
            val host = lockedWithBroken(method)
            assertEquals(listOf("timer"), host.bridge.readJournal().map { it["endReason"] }, method)
            assertEquals(emptyList(), host.notices, method)
        }
    }

    fun `an input that arrives during a step is handled after it`() {
        val host = FakeHost().apply { bridge.setPlan(plan()) }
        host.during = { if (it == "setWindow") host.engine.handle(Input.Touch(TouchPhase.Down, 0, Point(9.0, 9.0), 0)) }
        host.lock()
        host.during = {}
        host.bridge.unlock()
        assertEquals(listOf(1), host.bridge.readJournal().map { it["tapsCaught"] })
    }
}
