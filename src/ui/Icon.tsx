import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { usePalette, type Colour } from './theme';

interface Props {
  icon: LucideIcon;
  colour?: Colour;
  size?: number;
}

/** Always decoration: the words beside it, or its control's label, carry the meaning. */
export function Icon({ icon: Drawing, colour = 'ink', size = 22 }: Props) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Drawing color={palette[colour]} size={size} strokeWidth={2.25} />
    </View>
  );
}
