package expo.modules.touchlock.engine

import java.io.ByteArrayOutputStream
import java.io.ObjectInputStream
import java.io.ObjectOutputStream
import java.util.Base64

/**
 * Stands in for JSON, which the JDK lacks, with the two traits that matter to the engine: a cut-off text does not
 * parse, and a whole number comes back as an Int or a Long, whatever it went in as.
 */
object SerialisedMaps : Json {
    override fun print(value: Map<String, Any?>): String {
        val bytes = ByteArrayOutputStream()
        ObjectOutputStream(bytes).use { it.writeObject(narrowed(value)) }
        return Base64.getEncoder().withoutPadding().encodeToString(bytes.toByteArray())
    }

    override fun parse(text: String) = runCatching {
        val value = ObjectInputStream(Base64.getDecoder().decode(text).inputStream()).readObject() as Map<*, *>
        value.mapKeys { it.key as String }
    }.getOrNull()

    private fun narrowed(value: Any?): Any? = when (value) {
        is Map<*, *> -> value.mapValuesTo(HashMap()) { narrowed(it.value) }
        is List<*> -> value.map(::narrowed)
        is Double -> if (value.toInt().toDouble() == value) value.toInt() else value.toLong()
        else -> value
    }
}
