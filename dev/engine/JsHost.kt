import expo.modules.touchlock.engine.AppRoles
import expo.modules.touchlock.engine.Apps
import expo.modules.touchlock.engine.Audio
import expo.modules.touchlock.engine.Clock
import expo.modules.touchlock.engine.Conditions
import expo.modules.touchlock.engine.Display
import expo.modules.touchlock.engine.Event
import expo.modules.touchlock.engine.Host
import expo.modules.touchlock.engine.Json
import expo.modules.touchlock.engine.Listening
import expo.modules.touchlock.engine.OverlayWindow
import expo.modules.touchlock.engine.ParentApp
import expo.modules.touchlock.engine.Phone
import expo.modules.touchlock.engine.Rect
import expo.modules.touchlock.engine.SceneItem
import expo.modules.touchlock.engine.Screen
import expo.modules.touchlock.engine.Shortcut
import expo.modules.touchlock.engine.Storage
import expo.modules.touchlock.engine.StoredFile
import expo.modules.touchlock.engine.toMap
import expo.modules.touchlock.engine.wireName
import kotlin.js.json

/** Wraps a `Host` of types.ts. */
internal fun hostFrom(host: dynamic) = Host(
    JsClock(host.clock),
    JsStorage(host.storage),
    JsJson,
    JsScreen(host.screen),
    JsAudio(host.audio),
    JsApps(host.apps),
    JsPhone(host.phone),
    JsParentApp(host.parentApp),
)

private class JsClock(private val clock: dynamic) : Clock {
    override fun elapsedMs() = (clock.elapsedMs() as Double).toLong()

    override fun wallMs() = (clock.wallMs() as Double).toLong()

    override fun utcOffsetMs(wallMs: Long): Int = clock.utcOffsetMs(wallMs.toDouble())

    override fun wakeAt(elapsedMs: Long?): Unit = clock.wakeAt(elapsedMs?.toDouble())
}

private class JsStorage(private val storage: dynamic) : Storage {
    override fun read(file: StoredFile): String? = storage.read(file.wireName)

    override fun replace(file: StoredFile, text: String): Boolean = storage.replace(file.wireName, text)

    override fun append(file: StoredFile, text: String): Boolean = storage.append(file.wireName, text)

    override fun newId(): String = storage.newId()
}

private object JsJson : Json {
    override fun parse(text: String) = runCatching { JSON.parse<Any?>(text) }.getOrNull()?.let(::mapFromJs)

    override fun print(value: Map<String, Any?>) = JSON.stringify(toJs(value))
}

private class JsScreen(private val screen: dynamic) : Screen {
    override fun display(): Display {
        val display = screen.display()
        val area = display.safeArea
        val safeArea = Rect(area.left, area.top, area.width, area.height)
        return Display(display.width, display.height, safeArea, display.fontScale)
    }

    override fun setWindow(window: OverlayWindow?): Boolean = screen.setWindow(window?.toJson())

    override fun paint(scene: List<SceneItem>): Unit = screen.paint(scene.map { it.toJson() }.toTypedArray())

    override fun closeShade(): Unit = screen.closeShade()

    override fun turnOff(): Unit = screen.turnOff()
}

private class JsAudio(private val audio: dynamic) : Audio {
    override fun volume(): Int = audio.volume()

    override fun maxVolume(): Int = audio.maxVolume()

    override fun setVolume(level: Int): Unit = audio.setVolume(level)

    override fun isPlaying(): Boolean = audio.isPlaying()

    override fun pause(): Unit = audio.pause()

    override fun interrupt(): Unit = audio.interrupt()
}

private class JsApps(private val apps: dynamic) : Apps {
    override fun roles(): AppRoles {
        val roles = apps.roles()

        fun packages(list: Array<String>) = list.toSet()
        return AppRoles(
            roles.ownPackage,
            roles.ownActivity,
            packages(roles.launchers),
            packages(roles.keyboards),
            packages(roles.diallers),
            packages(roles.alarmClocks),
        )
    }

    override fun isLaunchable(packageName: String): Boolean = apps.isLaunchable(packageName)

    override fun open(packageName: String): Unit = apps.open(packageName)
}

private class JsPhone(private val phone: dynamic) : Phone {
    override fun conditions(): Conditions {
        val now = phone.conditions()
        return Conditions(
            now.overlayAllowed,
            now.serviceRunning,
            now.screenOn,
            now.keyguardLocked,
            now.ringing,
            now.alarmSounding,
            now.inPhoneCall,
            now.inAppCall,
            now.screenReaderOn,
        )
    }

    override fun hasAccelerometer(): Boolean = phone.hasAccelerometer()

    override fun listen(listening: Listening): Unit =
        phone.listen(json("windows" to listening.windows, "keys" to listening.keys, "motion" to listening.motion))

    override fun holdAudioRights(hold: Boolean): Unit = phone.holdAudioRights(hold)

    override fun hapticTick(): Unit = phone.hapticTick()

    override fun notifyParent(title: String, text: String): Unit = phone.notifyParent(title, text)

    override fun logFailure(error: Throwable): Unit = phone.logFailure(error.stackTraceToString())
}

private class JsParentApp(private val app: dynamic) : ParentApp {
    override fun emit(event: Event): Unit = app.emit(toJs(event.toMap()))

    override fun bringToFront(): Unit = app.bringToFront()

    override fun sendToBack(): Unit = app.sendToBack()

    override fun wake(): Unit = app.wake()

    override fun offerShortcuts(shortcuts: List<Shortcut>): Unit =
        app.offerShortcuts(shortcuts.map { json("id" to it.id, "label" to it.label) }.toTypedArray())
}
