package expo.modules.touchlock.engine

fun settings(vararg changes: Pair<String, Any?>) = mapOf(
    "position" to "mr",
    "size" to "m",
    "unlockGesture" to "double",
    "sparkles" to true,
    "volumeLimit" to null,
    "rotationLock" to false,
) + changes

fun config(vararg changes: Pair<String, Any?>) = mapOf<String, Any?>("endAction" to "screenOff") +
    listOf("soundOnScreenOff", "hideGhost", "placeReachable", "keepCall", "lockAtOnce", "practice", "needsPremium")
        .associateWith { false } + changes

private val colours = listOf("surface", "ink", "action", "onAction", "alert", "onAlert").associateWith { "#AABBCC" }

/** Every number is a Double, as Expo's bridge delivers them. */
fun plan(vararg changes: Pair<String, Any?>) = mapOf(
    "version" to 1.0,
    "childId" to "mia",
    "childChip" to null,
    "premiumUntil" to null,
    "premium" to settings(),
    "free" to settings(),
    "cap" to mapOf("perDay" to 5.0, "extra" to emptyMap<String, Any?>()),
    "bedtime" to mapOf("from" to 1140.0, "until" to 420.0),
    "colours" to mapOf("day" to colours, "bedtime" to colours),
    "words" to Word.entries.associate { it.wireName to it.name },
    "shortcuts" to emptyList<Any?>(),
) + changes
