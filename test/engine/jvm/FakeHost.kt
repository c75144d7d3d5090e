package expo.modules.touchlock.engine

/** Noon on 7 January 2027, UTC. */
const val START_WALL_MS = 1_799_323_200_000L

/** A host that only remembers what it was told. How a phone answers is the pretend phone's job. */
class FakeHost :
    Clock,
    Storage,
    Screen,
    Audio,
    Apps,
    Phone,
    ParentApp {
    var now = 0L
    var wakeAt: Long? = null
    val files = HashMap<StoredFile, String>()
    var diskFull = false
    var display = Display(412.0, 892.0, Rect(0.0, 32.0, 412.0, 812.0), fontScale = 1.0)
    var conditions = Conditions(true, true, true, false, false, false, false, false, false)
    var shown: OverlayWindow? = null
    var scene = emptyList<SceneItem>()
    var listening: Listening? = null
    var level = 10
    val notices = ArrayList<String>()
    val failures = ArrayList<Throwable>()

    /** Runs inside each of the host's methods that can fail on a phone, with the method's name. */
    var during: (String) -> Unit = {}

    private var ids = 0
    var engine = newEngine()
    val bridge get() = Bridge(engine)

    fun restart() {
        shown = null
        wakeAt = null
        engine = newEngine()
    }

    fun pass(ms: Long) {
        val until = now + ms
        while (true) {
            now = wakeAt?.takeIf { it <= until } ?: break
            wakeAt = null
            engine.handle(Input.Wake)
        }
        now = until
    }

    fun tap(point: Point) {
        engine.handle(Input.Touch(TouchPhase.Down, 0, point, now))
        pass(80)
        engine.handle(Input.Touch(TouchPhase.Up, 0, point, now))
        pass(120)
    }

    fun lock(vararg changes: Pair<String, Any?>) = bridge.placeOverlay(config("lockAtOnce" to true, *changes))

    private fun newEngine() = Engine(Host(this, this, SerialisedMaps, this, this, this, this, this)).apply { start() }

    override fun elapsedMs() = now
    override fun wallMs() = START_WALL_MS + now
    override fun utcOffsetMs(wallMs: Long) = 0
    override fun wakeAt(elapsedMs: Long?) = run { wakeAt = elapsedMs }
    override fun read(file: StoredFile) = files[file]
    override fun replace(file: StoredFile, text: String) = (!diskFull).also { if (it) files[file] = text }
    override fun append(file: StoredFile, text: String) = replace(file, files[file].orEmpty() + text)
    override fun newId() = "id${++ids}"
    override fun display() = display.also { during("display") }
    override fun setWindow(window: OverlayWindow?): Boolean {
        shown = window
        during("setWindow")
        return true
    }
    override fun paint(scene: List<SceneItem>) = during("paint").also { this.scene = scene }
    override fun closeShade() = during("closeShade")
    override fun turnOff() = during("turnOff")
    override fun volume() = level.also { during("volume") }
    override fun maxVolume() = 15
    override fun setVolume(level: Int) = run { this.level = level }
    override fun isPlaying() = false
    override fun pause() = during("pause")
    override fun interrupt() = during("interrupt")
    override fun roles() =
        AppRoles("own", "Main", setOf("launcher"), setOf("keyboard"), setOf("dialler"), setOf("clock"))
    override fun isLaunchable(packageName: String) = true.also { during("isLaunchable") }
    override fun open(packageName: String) = during("open")
    override fun conditions() = conditions.also { during("conditions") }
    override fun hasAccelerometer() = true
    override fun listen(listening: Listening) = run { this.listening = listening }
    override fun holdAudioRights(hold: Boolean) = during("holdAudioRights")
    override fun hapticTick() = during("hapticTick")
    override fun notifyParent(title: String, text: String) = run { notices += text }
    override fun logFailure(error: Throwable) = run { failures += error }
    override fun emit(event: Event) = during("emit")
    override fun bringToFront() = during("bringToFront")
    override fun sendToBack() = during("sendToBack")
    override fun wake() = during("wake")
    override fun offerShortcuts(shortcuts: List<Shortcut>) = during("offerShortcuts")
}
