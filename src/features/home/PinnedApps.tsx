import { useLingui } from '@lingui/react/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { InstalledApp } from '../../ports/launcher';
import { AppIcon } from '../../ui/AppIcon';
import { Ghost } from '../../ui/art/Ghost';
import { Card } from '../../ui/Card';
import { useStartHandOver } from '../../ui/handOver';
import { IconButton } from '../../ui/IconButton';
import { useAppNavigation } from '../../ui/routes';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { sizes } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useCompactLayout } from '../../ui/useCompactLayout';

/** In dp at font scale 1, including margins. */
const CELL_WIDTH = 96;

export function PinnedApps({ apps }: { apps: InstalledApp[] }) {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const start = useStartHandOver();
  const { width, fontScale } = useWindowDimensions();
  const { isNarrow } = useCompactLayout();
  const columnCount = Math.max(
    2,
    Math.floor(Math.min(width, sizes.column) / (CELL_WIDTH * fontScale)),
  );
  const openAppPicker = () => navigation.navigate('PinApps');

  if (apps.length === 0) {
    return (
      <Card rows>
        <Row
          leading={!isNarrow && <Ghost pose="searching" size={64} />}
          label={t`Pin your child's apps`}
          detail={t`One tap then opens the app with the ghost ready.`}
          onPress={openAppPicker}
        />
      </Card>
    );
  }

  return (
    <Section
      title={t`Pinned apps`}
      trailing={
        <IconButton
          label={t`Change pinned apps`}
          icon={Pencil}
          colour="action"
          onPress={openAppPicker}
        />
      }
    >
      <View style={styles.grid}>
        {apps.map(({ packageName, label }) => (
          <Touchable
            key={packageName}
            label={t`Open ${label} with the ghost`}
            onPress={() => start({ targetPackage: packageName })}
            style={[styles.cell, { width: `${100 / columnCount}%` }]}
          >
            <AppIcon packageName={packageName} label={label} size={60} />
            <Text variant="caption" colour="ink" centred numberOfLines={2} style={styles.name}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12 },
  cell: { alignItems: 'center', gap: 4, paddingHorizontal: 2 },
  name: { maxWidth: '100%' },
});
