package expo.modules.touchlock.engine

import kotlin.test.assertEquals

class JournalTest {
    private val host = FakeHost().apply { bridge.setPlan(plan()) }

    private fun handOver(ms: Long) {
        assertEquals("done", host.lock())
        host.pass(ms)
        host.bridge.removeOverlay()
        host.pass(2 * MINUTE_MS)
    }

    private fun history() = host.bridge.readJournal().map { "${it["endReason"]} ${it["durationMs"]}" }

    private fun counted() = host.bridge.getStatus()["counted"]

    fun `a line torn at any length costs only itself`() {
        handOver(40_000)
        val whole = host.files.getValue(StoredFile.Journal)
        for (length in whole.lastIndexOf('\n')..<whole.length) {
            host.now = 0
            host.files[StoredFile.Journal] = whole.take(length)
            host.restart()
            handOver(5_000)
            host.restart()
            assertEquals(listOf("crash 30000.0", "unlock 5000.0"), history())
            assertEquals(mapOf("2027-01-07" to 2), counted())
        }
    }

    fun `a Session and its count outlive the loss of its first line`() {
        handOver(10_000)
        val newer = SerialisedMaps.print(mapOf("version" to 2))
        host.files.compute(StoredFile.Journal) { _, text -> "\n?${text?.drop(2)}\n$newer" }
        host.restart()
        assertEquals(listOf("unlock 10000.0"), history())
        assertEquals(mapOf("2027-01-07" to 1), counted())
    }

    fun `acknowledging drops ended Sessions, and keeps the open one and the count`() {
        handOver(10_000)
        host.lock()
        host.pass(65_000)
        host.bridge.acknowledge(host.bridge.readJournal().map { it["id"] as String })
        host.restart()
        assertEquals(listOf("crash 60000.0"), history())
        assertEquals(mapOf("2027-01-07" to 2), counted())
    }

    fun `acknowledging a heartbeat does not drop the end that followed it`() {
        host.lock()
        host.pass(30_000)
        val read = host.bridge.readJournal().map { it["id"] as String }
        host.bridge.unlock()
        host.bridge.acknowledge(read)
        assertEquals(listOf("unlock 30000.0"), history())
    }

    fun `a lock that cannot be counted is refused`() {
        host.diskFull = true
        assertEquals("storageFull", host.lock())
        assertEquals(false, host.shown?.shield)
        assertEquals(emptyList(), history())
        assertEquals(emptyMap<String, Int>(), counted())
    }

    fun `a disk that fills up mid-lock lets no child out, and is caught up with later`() {
        host.lock()
        host.diskFull = true
        host.pass(100_000)
        assertEquals(true, host.shown?.shield)
        host.bridge.unlock()
        host.diskFull = false
        host.engine.handle(Input.PhoneChanged)
        host.restart()
        assertEquals(listOf("unlock 100000.0"), history())
    }
}
