import kotlin.js.json

// Between JavaScript's objects and arrays and the maps and lists that the engine's codec speaks.

internal fun toJs(value: Any?): Any? = when (value) {
    is Map<*, *> -> json().also { result -> value.forEach { (key, item) -> result["$key"] = toJs(item) } }
    is List<*> -> value.map(::toJs).toTypedArray()
    else -> value
}

internal fun mapFromJs(value: Any): Map<String, Any?> =
    js("Object").keys(value).unsafeCast<Array<String>>().associateWith { fromJs(value.asDynamic()[it]) }

private fun fromJs(value: Any?): Any? = when {
    value == null -> null
    value is Array<*> -> value.map(::fromJs)
    jsTypeOf(value) == "object" -> mapFromJs(value)
    else -> value
}
