import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { DayTotals } from '../../rules/screenTime';
import { sessionKinds } from '../../rules/sessions';
import { usePalette } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';
import { Chart } from './Chart';
import { buildChartOption } from './chartOption';
import { seriesStyles } from './seriesStyles';

const CHART_HEIGHT = 190;
const BASE_FONT_SIZE = 14;

/** The width of the longest abbreviated weekday, padding included, in multiples of the font size. */
const MAX_LABEL_WIDTH_EM = 2.6;

interface Props {
  days: DayTotals[];
  goalMinutes: number | null;
}

export function WeekChart({ days, goalMinutes }: Props) {
  const { t, i18n } = useLingui();
  const format = useFormat();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);

  // SVG text ignores the system's fontScale, so it is applied here, up to the width of a column.
  const columnWidth = width / days.length;
  const fontSize = Math.floor(
    Math.min(BASE_FONT_SIZE * fontScale, columnWidth / MAX_LABEL_WIDTH_EM),
  );
  const locale = i18n.locales?.[0];
  const option = useMemo(
    () => buildChartOption({ days, goalMinutes, palette, fontSize, locale }),
    [days, goalMinutes, palette, fontSize, locale],
  );

  const formatMinutes = (minutes: number) =>
    t`${plural(minutes, { one: '# minute', other: '# minutes' })}`;

  function getAccessibilityLabel(day: DayTotals) {
    const dayName = day === days.at(-1) ? t`Today` : format.date(day.date, { weekday: 'long' });
    const total = `${dayName}: ${formatMinutes(day.minutes)}`;
    if (day.byKind.watching === day.minutes) return total;

    const breakdown = sessionKinds
      .filter((kind) => day.byKind[kind] > 0)
      .map((kind) => `${t(seriesStyles[kind].name)}: ${formatMinutes(day.byKind[kind])}`);
    return [total, ...breakdown].join('. ');
  }

  return (
    <View
      role="group"
      aria-label={t`Minutes each day`}
      style={styles.container}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <Chart option={option} width={width} height={CHART_HEIGHT} />}
      <View style={styles.accessibilityLayer}>
        {days.map((day) => (
          <View
            key={day.date}
            accessible
            role="img"
            aria-label={getAccessibilityLabel(day)}
            style={styles.column}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: CHART_HEIGHT },
  // One labelled view covers each bar, for TalkBack's explore-by-touch.
  accessibilityLayer: { position: 'absolute', inset: 0, flexDirection: 'row' },
  column: { flex: 1 },
});
