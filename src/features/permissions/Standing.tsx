import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { View } from 'react-native';
import { Badge } from '../../ui/Badge';
import type { Ask } from './useAsks';

export function Standing({ ask, centred = false }: { ask: Ask; centred?: boolean }) {
  return (
    <View aria-live="polite" style={{ alignItems: centred ? 'center' : 'flex-start' }}>
      <Badge
        label={ask.standing}
        icon={ask.granted ? Check : CircleDashed}
        tone={ask.granted ? 'good' : 'attention'}
      />
    </View>
  );
}
