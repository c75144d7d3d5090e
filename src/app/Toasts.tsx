import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { Toaster } from 'sonner-native';
import { Icon } from '../ui/Icon';
import { column, fonts, usePalette } from '../ui/theme';

const icons = {
  success: <Icon icon={CircleCheck} colour="ground" />,
  error: <Icon icon={CircleAlert} colour="ground" />,
  warning: <Icon icon={CircleAlert} colour="ground" />,
  info: <Icon icon={Info} colour="ground" />,
};

export function Toasts() {
  const palette = usePalette();
  return (
    <Toaster
      duration={5000}
      icons={icons}
      toastOptions={{
        toastContainerStyle: column,
        style: { backgroundColor: palette.ink, borderRadius: 20 },
        titleStyle: {
          color: palette.ground,
          fontFamily: fonts.control,
          fontWeight: 'normal',
          fontSize: 16,
          lineHeight: 22,
        },
        descriptionStyle: { color: palette.ground, fontFamily: fonts.text },
      }}
    />
  );
}
