import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { Badge } from '../../ui/Badge';
import { LiveRegion } from '../../ui/LiveRegion';
import type { Ask } from './useAsks';

export function Standing({ ask, centred = false }: { ask: Ask; centred?: boolean }) {
  return (
    <LiveRegion style={{ alignItems: centred ? 'center' : 'flex-start' }}>
      <Badge
        label={ask.standing}
        icon={ask.granted ? Check : CircleDashed}
        tone={ask.granted ? 'good' : 'attention'}
      />
    </LiveRegion>
  );
}
