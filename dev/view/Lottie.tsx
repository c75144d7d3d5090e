import { DotLottieReact, type DotLottie } from '@lottiefiles/dotlottie-react';
import { useEffect, useState } from 'react';

const files = require.context('../../assets/animations', false, /\.(json|lot)$/);
const reducedMotion = matchMedia('(prefers-reduced-motion: reduce)');
const renderConfig = { autoResize: true };

interface Props {
  /** A file in assets/animations. */
  fileName: string;
  loop: boolean;
  paused?: boolean;
}

/** Under reduced motion it does as Lottie does on Android: a one-off jumps to its last frame. */
export function Lottie({ fileName, loop, paused = false }: Props) {
  const [player, setPlayer] = useState<DotLottie | null>(null);
  // Metro resolves a .lot file to its URL, and a .json file to its content.
  const source = files<string | Record<string, unknown>>(`./${fileName}`);

  useEffect(() => {
    if (!player) return;
    const follow = () => {
      if (reducedMotion.matches) player.setFrame(loop ? 0 : player.totalFrames - 1);
      else if (paused) player.pause();
      else player.play();
    };
    if (player.isLoaded) follow();
    player.addEventListener('load', follow);
    return () => player.removeEventListener('load', follow);
  }, [player, loop, paused]);

  return (
    <DotLottieReact
      aria-hidden
      {...(typeof source === 'string' ? { src: source } : { data: source })}
      loop={loop}
      renderConfig={renderConfig}
      dotLottieRefCallback={setPlayer}
    />
  );
}
