import type { LucideIcon } from 'lucide-react-native';
import { Icon } from './Icon';
import type { Colour } from './theme';
import { Touchable } from './Touchable';
import type { PressHandler } from './usePress';

interface Props {
  label: string;
  icon: LucideIcon;
  onPress: PressHandler;
  colour?: Colour;
  disabled?: boolean;
}

export function IconButton({ icon, colour, ...control }: Props) {
  return (
    <Touchable {...control} style={{ alignItems: 'center', justifyContent: 'center' }}>
      <Icon icon={icon} colour={colour} size={24} />
    </Touchable>
  );
}
