import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DayTotals, Totals } from '../../rules/screenTime';
import { sessionKinds } from '../../rules/sessions';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { fonts, usePalette } from '../../ui/theme';
import { useDuration } from '../../ui/useDuration';
import { seriesStyles } from './seriesStyles';
import { WeekChart } from './WeekChart';

interface Props {
  days: DayTotals[];
  totals: Totals;
  goalMinutes: number | null;
}

export function WeekCard({ days, totals, goalMinutes }: Props) {
  const { t } = useLingui();
  const palette = usePalette();
  const formatDuration = useDuration();
  const dash = <View style={[styles.dash, { backgroundColor: palette.ink }]} />;

  return (
    <Card>
      <View accessible>
        <Text variant="figure">{formatDuration(totals.minutes)}</Text>
        <Text variant="caption">{t`Screen time in the last 7 days. Bars show minutes.`}</Text>
      </View>
      <WeekChart days={days} goalMinutes={goalMinutes} />
      <View style={styles.legend}>
        {sessionKinds
          .filter((kind) => kind === 'watching' || totals.byKind[kind] > 0)
          .map((kind) => {
            const { name, fill, outline, outlineStyle } = seriesStyles[kind];
            const swatchStyle = {
              backgroundColor: palette[fill],
              borderColor: palette[outline],
              borderStyle: outlineStyle,
            };
            return (
              <LegendLine key={kind} label={t(name)} value={formatDuration(totals.byKind[kind])}>
                <View style={[styles.swatch, swatchStyle]} />
              </LegendLine>
            );
          })}
        {goalMinutes !== null && (
          <LegendLine label={t`Daily goal for watching`} value={formatDuration(goalMinutes)}>
            <View style={styles.dashes}>
              {dash}
              {dash}
            </View>
          </LegendLine>
        )}
      </View>
    </Card>
  );
}

function LegendLine(props: { label: string; value: string; children: ReactNode }) {
  return (
    <View accessible style={styles.line}>
      {props.children}
      <View style={styles.textRow}>
        <Text variant="caption" style={styles.label}>
          {props.label}
        </Text>
        <Text variant="caption" colour="ink" style={styles.value}>
          {props.value}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: 4 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  textRow: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  label: { flexGrow: 1, maxWidth: '100%' },
  value: { marginLeft: 'auto', fontFamily: fonts.control },
  swatch: { width: 16, height: 16, borderRadius: 5, borderWidth: 1.5 },
  dashes: { flexDirection: 'row', gap: 4 },
  dash: { width: 6, height: 2 },
});
