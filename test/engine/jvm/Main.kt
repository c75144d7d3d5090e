package expo.modules.touchlock.engine

import java.lang.reflect.Modifier
import kotlin.system.exitProcess

private val suites =
    listOf(CodecTest::class, CalendarTest::class, JournalTest::class, FailureTest::class, RandomUseTest::class)

/** The compiler's package has kotlin-test's assertions but no runner. Each public method of a suite is a test. */
fun main() {
    val results = suites.map { it.java }.flatMap { suite ->
        val tests = suite.declaredMethods.filter { Modifier.isPublic(it.modifiers) && !it.isSynthetic }
        tests.sortedBy { it.name }.map { test ->
            val failure = runCatching { test.invoke(suite.getConstructor().newInstance()) }.exceptionOrNull()
            println("${if (failure == null) "ok  " else "FAIL"} ${suite.simpleName}: ${test.name}")
            (failure?.cause ?: failure)?.printStackTrace(System.out)
            failure == null
        }
    }
    println("JVM: ${results.count { it }} passed, ${results.count { !it }} failed")
    if (false in results) exitProcess(1)
}
