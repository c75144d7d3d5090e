import { useLingui } from '@lingui/react/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import GhostIcon from 'lucide-react-native/icons/ghost';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import type { Child } from '../../rules/children';
import type { Allowance } from '../../rules/quotaMachine';
import { Avatar } from '../../ui/Avatar';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { useOpenHandOverSheet, useStartHandOver } from '../../ui/handOver';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { usePalette } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** Who, how many are left, and the button: all that a hand-over needs, under one thumb. */
export function HandOverBar({ child, quota }: { child: Child; quota: Allowance }) {
  const { t } = useLingui();
  const palette = usePalette();
  const start = useStartHandOver();
  const openSheet = useOpenHandOverSheet();
  const { name, colour } = child;
  const { left, perDay, unlimited } = quota;
  return (
    <>
      <View style={styles.row}>
        <Touchable
          label={t`${name} is watching. Switch child`}
          onPress={() => openSheet('child')}
          style={[styles.chip, { backgroundColor: palette.surface, borderColor: palette.line }]}
        >
          <Avatar name={name} colour={colour} size={36} />
          <Text variant="label" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Icon icon={ChevronDown} colour="inkSoft" size={18} />
        </Touchable>
        {unlimited ? (
          <Badge label={t`Unlimited`} icon={Star} tone="attention" />
        ) : (
          <Touchable
            label={t`${left} of ${perDay} hand-overs left today`}
            onPress={() => openSheet('quota')}
            style={styles.quota}
          >
            <Text variant="label">{t`${left} of ${perDay}`}</Text>
            <Text variant="caption">{t`left today`}</Text>
          </Touchable>
        )}
      </View>
      <Button large label={t`Place the ghost`} icon={GhostIcon} onPress={() => start({})} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 8,
    paddingLeft: 5,
    paddingRight: 12,
    borderRadius: 24,
    borderWidth: 1,
  },
  name: { flexShrink: 1 },
  quota: { alignItems: 'flex-end', justifyContent: 'center', paddingHorizontal: 8 },
});
