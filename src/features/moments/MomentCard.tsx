import { useLingui } from '@lingui/react/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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

/** In dp at fontScale 1. Gives two columns from a 360 dp screen, and one with large text. */
const MIN_CARD_WIDTH = 150;

interface Props {
  moment: MomentView;
  app: TargetApp | null;
  onStart: (lockAtOnce: boolean) => void;
  onEdit: () => void;
}

export function MomentCard({ moment, app, onStart, onEdit }: Props) {
  const { t } = useLingui();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const summary = useMomentSummary(moment);
  const { name, emoji, locked: needsPremium } = moment;
  const placeFirstLabel = t`Place first, lock when ready`;

  return (
    <Card style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}>
      <Touchable
        label={[t`Start ${name}`, needsPremium && t`Premium`, ...summary, app?.label]
          .filter(Boolean)
          .join(', ')}
        onPress={() => onStart(true)}
        style={styles.startButton}
      >
        <View>
          <EmojiPlate emoji={emoji} size={48} />
          {!needsPremium && (
            <View style={[styles.playBadge, { backgroundColor: palette.action }]}>
              <Icon icon={Play} colour="onAction" size={12} />
            </View>
          )}
        </View>
        <View style={styles.fullWidth}>
          <Text variant="label" style={styles.name}>
            {name}
          </Text>
          <Text variant="caption">{summary.join('\n')}</Text>
        </View>
        {app && (
          <View style={[styles.fullWidth, styles.appRow]}>
            {!app.gone && <AppIcon packageName={app.packageName} label={app.label} size={20} />}
            <Text variant="caption" colour={app.gone ? 'alert' : 'ink'} style={styles.appName}>
              {app.label}
            </Text>
          </View>
        )}
        {needsPremium && <PremiumBadge />}
      </Touchable>
      <Touchable
        label={`${placeFirstLabel}: ${name}`}
        onPress={() => onStart(false)}
        style={[styles.placeFirstButton, { borderColor: palette.line }]}
      >
        <Text variant="caption" colour="action" style={styles.placeFirstLabel}>
          {placeFirstLabel}
        </Text>
        <Icon icon={ChevronRight} colour="action" size={16} />
      </Touchable>
      <View style={styles.editButton}>
        <IconButton label={t`Edit ${name}`} icon={Pencil} colour="inkSoft" onPress={onEdit} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // minWidth limits the grid to two columns on a tablet.
  card: { flexGrow: 1, flexShrink: 1, minWidth: '40%', padding: 0, gap: 0 },
  startButton: { flexGrow: 1, alignItems: 'flex-start', gap: 4, padding: 12, paddingBottom: 8 },
  playBadge: { position: 'absolute', right: -10, bottom: 0, padding: 5, borderRadius: 11 },
  fullWidth: { alignSelf: 'stretch' },
  name: { fontFamily: fonts.title },
  appRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  appName: { flex: 1 },
  placeFirstButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderTopWidth: 1,
  },
  placeFirstLabel: { flex: 1, fontFamily: fonts.control },
  editButton: { position: 'absolute', top: 4, right: 4 },
});
