import LottieView, { type LottieViewProps } from 'lottie-react-native';
import { useEffect, useRef } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface Props {
  /** A file imported from assets/animations. */
  source: LottieViewProps['source'];
  /** Must give it a size. */
  style: StyleProp<ViewStyle>;
  loop?: boolean;
  paused?: boolean;
}

const fill = { width: '100%', height: '100%' } as const;

/** Decoration. It holds its first frame when the phone asks for reduced motion. */
export function Animation({ source, style, loop = true, paused = false }: Props) {
  const player = useRef<LottieView>(null);
  const still = useReducedMotion();

  useEffect(() => {
    if (!paused || still) return;
    const { current } = player;
    current?.pause();
    return () => current?.resume();
  }, [paused, still]);

  return (
    <View aria-hidden style={[{ pointerEvents: 'none' }, style]}>
      <LottieView
        ref={player}
        source={source}
        autoPlay={!still}
        loop={loop}
        style={fill}
        webStyle={fill}
      />
    </View>
  );
}
