import Music from 'lucide-react-native/icons/music';

import { maxVolume } from '../../model/state';
import { useDesk } from '../useDesk';

export function VolumePanel() {
  const { volume } = useDesk().phone.state;
  return (
    <div
      className="volume-panel"
      role="meter"
      aria-label="Volume"
      aria-valuenow={volume}
      aria-valuemax={maxVolume}
    >
      <div>
        <div style={{ height: `${(100 * volume) / maxVolume}%` }} />
      </div>
      <Music size={18} />
    </div>
  );
}
