import expo.modules.touchlock.engine.Action
import expo.modules.touchlock.engine.OverlayWindow
import expo.modules.touchlock.engine.Rect
import expo.modules.touchlock.engine.SceneItem
import expo.modules.touchlock.engine.wireName
import kotlin.js.json

private fun Rect.toJson() = json("left" to left, "top" to top, "width" to width, "height" to height)

private fun Action.toJson() = json("control" to control.wireName, "label" to label)

internal fun OverlayWindow.toJson() = json(
    "frame" to frame.toJson(),
    "shield" to shield,
    "captureTouches" to captureTouches,
    "lowestBrightness" to lowestBrightness,
    "holdRotation" to holdRotation,
)

internal fun SceneItem.toJson() = when (this) {
    is SceneItem.Fill -> json(
        "kind" to "fill",
        "colour" to colour,
        "cornerRadius" to cornerRadius,
        "fromOpacity" to fromOpacity,
        "opacity" to opacity,
        "fadeMs" to fadeMs,
    )

    is SceneItem.Animation -> json(
        "kind" to "animation",
        "name" to name,
        "loop" to loop,
        "opacity" to opacity,
        "label" to label,
        "action" to action?.toJson(),
    )

    is SceneItem.Picture -> json("kind" to "picture", "name" to name)

    is SceneItem.Text -> json(
        "kind" to "text",
        "text" to text,
        "size" to size,
        "colour" to colour,
        "background" to background,
        "cornerRadius" to cornerRadius,
        "padding" to padding,
        "action" to action?.toJson(),
    )

    is SceneItem.Ring -> json(
        "kind" to "ring",
        "colour" to colour,
        "trackColour" to trackColour,
        "thickness" to thickness,
        "from" to from,
        "fillMs" to fillMs,
    )
}.also {
    it["id"] = id
    it["rect"] = rect.toJson()
}
