import { useEffect, useState } from 'react';
import { Image, View } from 'react-native';
import type { InstalledApp } from '../ports/launcher';
import { Avatar } from './Avatar';
import { palettes } from './palette';
import { usePorts } from './ports';

/** Another app's own icon. Its initial stands in while that loads, or if the app is gone. */
export function AppIcon({ packageName, label, size = 40 }: InstalledApp & { size?: number }) {
  const { launcher } = usePorts();
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    let wanted = true;
    void launcher
      .getAppIcon(packageName)
      .catch(() => null)
      .then((found) => {
        if (wanted) setUri(found);
      });
    return () => {
      wanted = false;
    };
  }, [launcher, packageName]);

  if (uri === null) return <Avatar name={label} colour={palettes.day.actionSoft} size={size} />;
  return (
    <View aria-hidden>
      <Image source={{ uri }} style={{ width: size, height: size, borderRadius: size / 4 }} />
    </View>
  );
}
