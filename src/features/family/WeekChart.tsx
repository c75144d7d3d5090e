import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { DayTotals } from '../../rules/screenTime';
import { sessionKinds } from '../../rules/sessions';
import { Text } from '../../ui/Text';
import { fonts, usePalette } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';
import { Chart } from './Chart';
import { chartOption } from './chartOption';
import { kinds } from './kinds';

const BARS_HEIGHT = 160;

/** Beyond this, three digits or a weekday no longer fit a seventh of a narrow phone. */
const LARGEST_TEXT = 1.25;

export function WeekChart({ days, goal }: { days: DayTotals[]; goal: number | null }) {
  const { t } = useLingui();
  const format = useFormat();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const weekday = fontScale > LARGEST_TEXT ? 'narrow' : 'short';
  const option = useMemo(
    () => chartOption(days, goal, palette, Math.round(14 * Math.min(fontScale, LARGEST_TEXT))),
    [days, goal, palette, fontScale],
  );

  const inWords = (minutes: number) =>
    t`${plural(minutes, { one: '# minute', other: '# minutes' })}`;

  function spoken({ date, minutes, byKind }: DayTotals, today: boolean) {
    const name = today ? t`Today` : format.date(date, { weekday: 'long' });
    const parts = sessionKinds
      .filter((kind) => byKind[kind] > 0 && byKind.watching < minutes)
      .map((kind) => `${t(kinds[kind].name)}: ${inWords(byKind[kind])}`);
    return [`${name}: ${inWords(minutes)}`, ...parts].join('. ');
  }

  return (
    <View role="group" aria-label={t`Minutes each day`}>
      <View style={StyleSheet.absoluteFill}>
        <Chart option={option} height={BARS_HEIGHT} />
      </View>
      <View style={styles.days}>
        {days.map((day) => {
          const today = day === days.at(-1);
          return (
            <View
              key={day.date}
              accessible
              role="img"
              aria-label={spoken(day, today)}
              style={styles.day}
            >
              <View style={[styles.name, today && { backgroundColor: palette.actionSoft }]}>
                <Text
                  variant="caption"
                  colour={today ? 'ink' : 'inkSoft'}
                  centred
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  style={today && { fontFamily: fonts.title }}
                >
                  {format.date(day.date, { weekday })}
                </Text>
              </View>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row' },
  // Each day lies over its bar, so that a screen reader's user finds it by touch.
  day: { flex: 1, paddingTop: BARS_HEIGHT + 4 },
  name: { paddingVertical: 2, borderRadius: 12 },
});
