import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import type { MomentView } from '../../data/queries/moments';
import { AppIcon } from '../../ui/AppIcon';
import { PremiumBadge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { EmojiPlate } from '../../ui/EmojiPlate';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { fonts, usePalette } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useMomentSummary } from './useMomentSummary';
import type { TargetApp } from './useTargetApps';

interface Props {
  moment: MomentView;
  app: TargetApp | null;
  onStart: (lockAtOnce: boolean) => void;
  onEdit: () => void;
}

export function MomentCard({ moment, app, onStart, onEdit }: Props) {
  const { t } = useLingui();
  const palette = usePalette();
  const summary = useMomentSummary(moment);
  const { name, emoji, locked } = moment;
  const placeFirst = t`Place first, lock when ready`;

  return (
    <Card style={styles.card}>
      <Touchable
        label={[t`Start ${name}`, locked && t`Premium`, summary, app?.label]
          .filter(Boolean)
          .join(', ')}
        onPress={() => onStart(true)}
        style={styles.start}
      >
        <EmojiPlate emoji={emoji} size={52} />
        <View style={styles.words}>
          <Text variant="large">{name}</Text>
          <Text variant="caption">{summary}</Text>
          {app && (
            <View style={styles.note}>
              {!app.gone && <AppIcon packageName={app.packageName} label={app.label} size={20} />}
              <Text variant="caption" colour={app.gone ? 'alert' : 'ink'} style={styles.words}>
                {app.label}
              </Text>
            </View>
          )}
          {locked && (
            <View style={styles.note}>
              <PremiumBadge />
            </View>
          )}
        </View>
        {!locked && (
          <View style={[styles.padlock, { backgroundColor: palette.action }]}>
            <Icon icon={Lock} colour="onAction" size={18} />
          </View>
        )}
      </Touchable>
      <View style={[styles.more, { borderColor: palette.line }]}>
        <Touchable
          label={`${placeFirst}: ${name}`}
          onPress={() => onStart(false)}
          style={styles.placeFirst}
        >
          <Text variant="caption" colour="action" style={{ fontFamily: fonts.control }}>
            {placeFirst}
          </Text>
        </Touchable>
        <IconButton label={t`Edit ${name}`} icon={Pencil} colour="inkSoft" onPress={onEdit} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  start: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  words: { flex: 1 },
  note: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: 4 },
  padlock: { padding: 11, borderRadius: 20 },
  more: { flexDirection: 'row', borderTopWidth: 1, paddingRight: 8 },
  placeFirst: { flex: 1, justifyContent: 'center', paddingHorizontal: 16, paddingVertical: 4 },
});
