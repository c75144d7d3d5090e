import { useLingui } from '@lingui/react/macro';
import type { Moment } from '../../rules/moments';
import { Card } from '../../ui/Card';
import { EmojiPlate } from '../../ui/EmojiPlate';
import { Text } from '../../ui/Text';
import { useMomentSummary } from './useMomentSummary';

export function PresetIntro({ moment }: { moment: Moment }) {
  const { t } = useLingui();
  const summary = useMomentSummary(moment);
  return (
    <Card style={{ alignItems: 'center', gap: 8 }}>
      <EmojiPlate emoji={moment.emoji} size={88} />
      <Text variant="heading" centred>
        {moment.name}
      </Text>
      <Text centred>{summary.join(' · ')}</Text>
      <Text variant="caption" centred>
        {t`Only its app can be changed. For another timer, make a new moment.`}
      </Text>
    </Card>
  );
}
