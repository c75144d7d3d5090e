import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { DateTime } from 'luxon';
import { bedtimeHours } from '../../rules/bedtime';
import { bedtimeModes, type BedtimeMode } from '../../rules/settings';
import { Chips } from '../../ui/Chips';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useChangeSettings } from './useChangeSettings';

const modeNames: Record<BedtimeMode, MessageDescriptor> = {
  off: msg`Off`,
  auto: msg`Auto`,
  always: msg`Always`,
};

export function BedtimeColours({ mode }: { mode: BedtimeMode }) {
  const { t, i18n } = useLingui();
  const changeSettings = useChangeSettings();
  const formatHour = (hour: number) =>
    DateTime.fromObject({ hour }, { zone: 'utc', locale: i18n.locales?.[0] }).toLocaleString(
      DateTime.TIME_SIMPLE,
    );
  const from = formatHour(bedtimeHours.from);
  const until = formatHour(bedtimeHours.until);

  return (
    <Section title={t`Bedtime colours`}>
      <Chips
        label={t`Bedtime colours`}
        choices={bedtimeModes.map((value) => ({ value, label: t(modeNames[value]) }))}
        value={mode}
        onChange={(bedtimeMode) => changeSettings({ bedtimeMode })}
      />
      <Text variant="caption">{t`A calm, dark look. Auto uses it from ${from} to ${until}.`}</Text>
    </Section>
  );
}
