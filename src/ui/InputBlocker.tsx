import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const BLOCK_DURATION_MS = 350;

/**
 * Blocks touches on its parent briefly after `contentKey` changes, so that the second press of a
 * double press cannot activate the control that replaced the first target. Render it last.
 */
export function InputBlocker({ contentKey }: { contentKey: string | number | undefined }) {
  const [debouncedKey, setDebouncedKey] = useState(contentKey);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedKey(contentKey), BLOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);

  if (contentKey === debouncedKey) return null;
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
