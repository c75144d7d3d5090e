import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg, Text, TSpan } from 'react-native-svg';
import { ArtLayer } from '../../ui/art/Art';
import { group } from '../../ui/art/drawing';
import { sizes, usePalette } from '../../ui/theme';
import type { Lettering } from './layout/block';
import { type Card, WIDTH } from './page';

/**
 * On Android, react-native-svg draws letter by letter, which takes Arabic apart, unless a span has
 * an `inlineSize`: then Android's own text layout draws it. This one is too wide ever to wrap. It
 * is given as a style, which the library reads too, because browsers have no such attribute.
 */
const laidOutWhole = { style: { inlineSize: 4 * WIDTH } };

/** Without it, that layout would push a run that opens in Arabic or Hebrew to the far right. */
const LEFT_TO_RIGHT_MARK = '\u200E';

function Letters({ text, x, y, anchor, shaped, font, size, colour }: Lettering) {
  // A browser drops an ordinary space at either end of a run.
  const spaced = text.replace(/^ | $/g, '\u00A0');
  // The family names the weight. With a bold `fontWeight` too, Android would miss the loaded font.
  return (
    <Text
      transform={`translate(${x} ${y})`}
      textAnchor={anchor}
      fontFamily={`${font}, sans-serif`}
      fontSize={size}
      fill={colour}
    >
      {shaped ? <TSpan {...laidOutWhole}>{LEFT_TO_RIGHT_MARK + spaced}</TSpan> : spaced}
    </Text>
  );
}

/** The very drawing that is shared. It keeps its own colours at bedtime. */
export function CardPreview({ card, ref }: { card: Card; ref: Ref<Svg> }) {
  const palette = usePalette();
  const { height, drawings, lettering } = card;
  const spoken = card.spoken.join('\n');
  return (
    <View
      accessible
      role="img"
      aria-label={spoken}
      style={[styles.frame, { borderColor: palette.line }]}
    >
      <View aria-hidden style={{ aspectRatio: WIDTH / height }}>
        {/* Android does not redraw a shaped run whose text changes, so new words make a new drawing. */}
        <Svg key={spoken} ref={ref} width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${height}`}>
          <ArtLayer
            picture={{ width: WIDTH, height, drawing: group(...drawings) }}
            x={0}
            y={0}
            width={WIDTH}
          />
          {lettering.map((run, index) => (
            <Letters key={index} {...run} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    borderRadius: sizes.radius,
    borderWidth: 1,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
