import { View } from 'react-native';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';
import { Art, ArtLayer } from '../../ui/art/Art';
import { gesturePictures } from '../../ui/art/gestures';
import { poses } from '../../ui/art/poses';
import { usePalette } from '../../ui/theme';
import type { Trial } from './verdicts';

const SIZE = 240;

/** The edge that each swipe starts from, and the way it points. */
const swipes = {
  back: 'translate(62 120)',
  home: 'translate(120 220) rotate(-90)',
  shade: 'translate(120 20) rotate(90)',
};

const ghostTops = { back: 28, home: 52, shade: 108 };

export function TrialPicture({ trial }: { trial: Trial }) {
  const palette = usePalette();
  if (trial === 'volume') return <Art picture={gesturePictures.volumeDown} width={SIZE} />;
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <Rect width={SIZE} height={SIZE} rx={32} fill={palette.actionSoft} />
        <Rect
          transform="translate(62 20)"
          width={116}
          height={200}
          rx={22}
          fill={palette.surface}
          stroke={palette.ink}
          strokeWidth={4}
        />
        <ArtLayer picture={poses.locked} x={80} y={ghostTops[trial]} width={80} />
        <G transform={swipes[trial]}>
          <Circle r={14} fill={palette.action} />
          <Path
            d="M0 0H64M48 -14L64 0L48 14"
            fill="none"
            stroke={palette.action}
            strokeWidth={8}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      </Svg>
    </View>
  );
}
