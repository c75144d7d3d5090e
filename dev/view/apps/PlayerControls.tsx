import Play from 'lucide-react-native/icons/play';
import { Duration } from 'luxon';

import type { usePlayer } from './usePlayer';

const asClock = (seconds: number) => Duration.fromObject({ seconds }).toFormat('m:ss');

export const PausedSign = () => (
  <span className="paused-sign">
    <Play size={44} fill="currentColor" /> Paused
  </span>
);

export const SeekBar = ({ player }: { player: ReturnType<typeof usePlayer> }) => (
  <div className="seek-bar">
    <time>{asClock(player.seconds)}</time>
    <input
      type="range"
      aria-label="Position"
      max={player.lengthSeconds - 1}
      value={Math.floor(player.seconds)}
      onChange={({ target }) => player.seek(target.valueAsNumber)}
    />
    <time>{asClock(player.lengthSeconds)}</time>
  </div>
);
