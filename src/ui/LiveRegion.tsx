import { View, type ViewProps } from 'react-native';

/**
 * Screen readers announce changes to its children. Without `collapsable={false}`, view flattening
 * would remove the native view, and `aria-live` with it.
 */
export function LiveRegion(props: ViewProps) {
  return <View aria-live="polite" collapsable={false} {...props} />;
}
