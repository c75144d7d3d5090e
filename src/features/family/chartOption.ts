import type { BarSeriesOption } from 'echarts/charts';
import type { GridComponentOption, MarkLineComponentOption } from 'echarts/components';
import type { ComposeOption } from 'echarts/core';
import { DateTime } from 'luxon';
import type { DayTotals } from '../../rules/screenTime';
import { sessionKinds, type SessionKind } from '../../rules/sessions';
import type { Palette } from '../../ui/palette';
import { fonts } from '../../ui/theme';
import { seriesStyles } from './seriesStyles';

export type ChartOption = ComposeOption<
  BarSeriesOption | GridComponentOption | MarkLineComponentOption
>;

interface ChartInput {
  /** In ascending date order, ending with today. */
  days: DayTotals[];
  goalMinutes: number | null;
  palette: Palette;
  fontSize: number;
  locale: string | undefined;
}

/** Lower bound of the y-axis range. Without it, a 2-minute day could fill the chart's height. */
const MIN_AXIS_MINUTES = 30;

export function buildChartOption(input: ChartInput): ChartOption {
  const { days, goalMinutes, fontSize } = input;
  return {
    animation: false,
    grid: { left: 0, right: 0, top: fontSize + 8, bottom: fontSize + 16 },
    xAxis: buildWeekdayAxis(input),
    yAxis: {
      show: false,
      max: Math.max(MIN_AXIS_MINUTES, goalMinutes ?? 0, ...days.map((day) => day.minutes)),
    },
    // `watching` is first in `sessionKinds`, so its bars start at 0 and compare with the goal line.
    series: [...sessionKinds.map((kind) => buildKindSeries(kind, input)), buildTotalSeries(input)],
  };
}

function buildWeekdayAxis({ days, palette, fontSize, locale }: ChartInput): ChartOption['xAxis'] {
  const todayStyle = {
    color: palette.ink,
    fontFamily: fonts.title,
    backgroundColor: palette.actionSoft,
    borderRadius: 10,
  };
  const formatWeekday = ({ date }: DayTotals) =>
    DateTime.fromISO(date, { zone: 'utc', locale }).toLocaleString({ weekday: 'short' });

  return {
    type: 'category',
    data: days.map((day) => ({
      value: formatWeekday(day),
      textStyle: day === days.at(-1) ? todayStyle : undefined,
    })),
    axisLine: { show: false },
    axisTick: { show: false },
    axisLabel: {
      interval: 0,
      margin: 6,
      padding: [4, 3],
      color: palette.inkSoft,
      fontFamily: fonts.text,
      fontSize,
    },
  };
}

function buildKindSeries(
  kind: SessionKind,
  { days, goalMinutes, palette }: ChartInput,
): BarSeriesOption {
  const { fill, outline, outlineStyle } = seriesStyles[kind];
  const hasGoalLine = kind === 'watching' && goalMinutes !== null;
  return {
    type: 'bar',
    stack: 'day',
    silent: true,
    barWidth: '60%',
    barMinHeight: 4,
    // ECharts draws the border of a bar whose value is 0, and skips a null.
    data: days.map((day) => day.byKind[kind] || null),
    itemStyle: {
      color: palette[fill],
      borderColor: palette[outline],
      borderType: outlineStyle,
      borderWidth: 1.5,
      borderRadius: 7,
    },
    markLine: hasGoalLine ? buildGoalLine(goalMinutes, palette) : undefined,
  };
}

function buildGoalLine(goalMinutes: number, palette: Palette): MarkLineComponentOption {
  return {
    symbol: 'none',
    label: { show: false },
    lineStyle: { color: palette.ink, width: 1.5, type: [5, 4] },
    data: [{ yAxis: goalMinutes }],
  };
}

/** ECharts has no label for a whole stack, so a series of zeros on top displays each day's total. */
function buildTotalSeries({ days, palette, fontSize }: ChartInput): BarSeriesOption {
  return {
    type: 'bar',
    stack: 'day',
    silent: true,
    z: 10,
    data: days.map((day) => ({ value: 0, label: { formatter: String(day.minutes) } })),
    label: {
      show: true,
      position: 'top',
      padding: [0, 3],
      color: palette.ink,
      backgroundColor: palette.surface,
      fontFamily: fonts.title,
      fontSize,
    },
  };
}
