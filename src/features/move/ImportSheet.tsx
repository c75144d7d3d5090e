import { useLingui } from '@lingui/react/macro';
import { DateTime } from 'luxon';
import type { MoveSummary } from '../../data/move/readMoveFile';
import { wording } from '../../rules/wording';
import { Button } from '../../ui/Button';
import { Fact, Facts } from '../../ui/Facts';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';

interface Props extends MoveSummary {
  onImport: () => Promise<void>;
  onClose: () => void;
}

export function ImportSheet({ onImport, onClose, ...summary }: Props) {
  const { t, i18n } = useLingui();
  const format = useFormat();
  const formatDate = (epochMs: number) => format.date(epochMs, DateTime.DATE_MED);
  const { defaultChildName } = wording(i18n);

  return (
    <Sheet title={t`Import this file?`} onClose={onClose}>
      <Facts>
        <Fact label={t`Exported`}>{formatDate(summary.exportedAt)}</Fact>
        <Fact label={t`Children`}>
          {summary.childNames.map((name) => name ?? defaultChildName).join('\n')}
        </Fact>
        <Fact label={t`Your own moments`}>{format.number(summary.moments)}</Fact>
        <Fact label={t`Pinned apps`}>{format.number(summary.pinnedApps)}</Fact>
        <Fact label={t`Hand-overs`}>{format.number(summary.handOvers)}</Fact>
        {summary.history && (
          <Fact
            label={t`History`}
          >{`${formatDate(summary.history.from)} – ${formatDate(summary.history.until)}`}</Fact>
        )}
      </Facts>
      <Text colour="inkSoft">
        {t`It joins what is already here, and nothing is counted twice. Its settings apply, except those that you have changed on this phone.`}
      </Text>
      <Button label={t`Import`} onPress={onImport} />
      <Button label={t`Cancel`} kind="quiet" onPress={onClose} />
    </Sheet>
  );
}
