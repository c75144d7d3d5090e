package expo.modules.touchlock.engine

import java.time.LocalDate
import kotlin.test.assertEquals

class CalendarTest {
    private val hour = 60 * MINUTE_MS
    private val evening = DailySpan(19 * 60, 7 * 60)

    fun `the first and last instant of every day from 1969 to 2106 has the JDK's date`() {
        for (day in -365L..50_000L) {
            val expected = LocalDate.ofEpochDay(day).toString()
            assertEquals(expected, dateOf(day * 24 * hour))
            assertEquals(expected, dateOf((day + 1) * 24 * hour - 1))
        }
    }

    fun `a span wraps around midnight`() {
        val instants = listOf(19 * hour - 1, 19 * hour, 24 * hour, 31 * hour - 1, 31 * hour)
        assertEquals(listOf(false, true, true, true, false), instants.map(evening::covers))
        assertEquals(setOf(false), instants.map(DailySpan(0, 0)::covers).toSet())
        assertEquals(setOf(true), instants.map(DailySpan(0, 1440)::covers).toSet())
    }

    fun `the next edge of a span is always ahead`() {
        assertEquals(listOf(1L, 12 * hour), listOf(19 * hour - 1, 19 * hour).map(evening::msToNextEdge))
    }
}
