import { memo } from 'react';
import { View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';

import { at, type Drawing, type Picture, svgTransform } from './drawing';

const Part = memo(function Part({ drawing }: { drawing: Drawing }) {
  if ('path' in drawing) {
    return (
      <Path
        d={drawing.path}
        fill={drawing.fill ?? 'none'}
        stroke={drawing.stroke?.colour}
        strokeWidth={drawing.stroke?.width}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    );
  }
  // On Android, any group that is not opaque costs a bitmap the size of the whole canvas.
  if (drawing.opacity === 0) return null;
  return (
    <G transform={svgTransform(drawing)} opacity={drawing.opacity}>
      {drawing.parts.map(toElement)}
    </G>
  );
});

const toElement = (drawing: Drawing, index: number) => <Part key={index} drawing={drawing} />;

interface ArtLayerProps {
  picture: Picture;
  /** Its top left corner and width, in the units of the enclosing Svg. */
  x: number;
  y: number;
  width: number;
}

/** A picture inside an Svg of the caller's own. */
export function ArtLayer({ picture, x, y, width }: ArtLayerProps) {
  return <Part drawing={at(x, y, picture.drawing, width / picture.width)} />;
}

interface ArtProps {
  picture: Picture;
  /** Without one, it is as wide as its parent. The height follows. */
  width?: number;
  /** Without one, screen readers pass over it. */
  label?: string;
}

export function Art({ picture, width, label }: ArtProps) {
  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      style={{
        width: width ?? '100%',
        aspectRatio: picture.width / picture.height,
        pointerEvents: 'none',
      }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${picture.width} ${picture.height}`}>
        <Part drawing={picture.drawing} />
      </Svg>
    </View>
  );
}
