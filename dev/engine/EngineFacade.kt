import expo.modules.touchlock.engine.Bridge
import expo.modules.touchlock.engine.Control
import expo.modules.touchlock.engine.Engine
import expo.modules.touchlock.engine.Input
import expo.modules.touchlock.engine.Key
import expo.modules.touchlock.engine.Point
import expo.modules.touchlock.engine.TouchPhase
import expo.modules.touchlock.engine.wireName

private val phases = TouchPhase.entries.associateBy { it.wireName }
private val keys = Key.entries.associateBy { it.wireName }
private val controls = Control.entries.associateBy { it.wireName }

/** The engine for JavaScript callers, as `Engine` in types.ts describes it. */
@JsExport
class EngineFacade(host: dynamic) {
    private val engine = Engine(hostFrom(host))
    private val bridge = Bridge(engine)

    fun start() = engine.start()

    fun touch(phase: String, finger: Int, x: Double, y: Double, atMs: Double) =
        engine.handle(Input.Touch(phases.getValue(phase), finger, Point(x, y), atMs.toLong()))

    fun key(key: String, down: Boolean) = engine.onKey(keys.getValue(key), down)

    fun motion(x: Double, y: Double, z: Double) = engine.handle(Input.Motion(x, y, z))

    fun windowShown(packageName: String, className: String) = engine.handle(Input.WindowShown(packageName, className))

    fun actionChosen(control: String) = engine.handle(Input.ActionChosen(controls.getValue(control)))

    fun phoneChanged() = engine.handle(Input.PhoneChanged)

    fun wake() = engine.handle(Input.Wake)

    fun quickStart(shortcutId: String?) = engine.quickStart(shortcutId).wireName

    fun placeOverlay(config: Any) = bridge.placeOverlay(mapFromJs(config))

    fun lock() = bridge.lock()

    fun unlock() = bridge.unlock()

    fun removeOverlay() = bridge.removeOverlay()

    fun getStatus() = toJs(bridge.getStatus())

    fun setPlan(plan: Any) = bridge.setPlan(mapFromJs(plan))

    fun readJournal() = toJs(bridge.readJournal())

    fun acknowledge(recordIds: Array<String>) = bridge.acknowledge(recordIds.asList())

    fun takeRequest() = bridge.takeRequest()
}
