import type { BarSeriesOption } from 'echarts/charts';
import type { GridComponentOption, MarkLineComponentOption } from 'echarts/components';
import type { ComposeOption } from 'echarts/core';
import type { DayTotals } from '../../rules/screenTime';
import { sessionKinds } from '../../rules/sessions';
import type { Palette } from '../../ui/palette';
import { fonts } from '../../ui/theme';
import { kinds } from './kinds';

export type ChartOption = ComposeOption<
  BarSeriesOption | GridComponentOption | MarkLineComponentOption
>;

/** Without it, a week of two-minute hand-overs would look as full as a week of films. */
const SHORTEST_AXIS_MINUTES = 30;

const goalLine = (goal: number, palette: Palette): MarkLineComponentOption => ({
  symbol: 'none',
  label: { show: false },
  lineStyle: { color: palette.ink, width: 1.5, type: [5, 4] },
  data: [{ yAxis: goal }],
});

export function chartOption(
  days: DayTotals[],
  goal: number | null,
  palette: Palette,
  fontSize: number,
): ChartOption {
  // Watching comes first, so that the part that counts towards the goal is measured against it.
  const parts = sessionKinds.map((kind): BarSeriesOption => ({
    type: 'bar',
    stack: 'day',
    barWidth: '60%',
    barMinHeight: 4,
    // A part of no minutes would still be given an outline.
    data: days.map((day) => day.byKind[kind] || null),
    itemStyle: {
      color: palette[kinds[kind].fill],
      borderColor: palette[kinds[kind].outline],
      borderType: kinds[kind].outlineStyle,
      borderWidth: 1.5,
      borderRadius: 7,
    },
    markLine: kind === 'watching' && goal !== null ? goalLine(goal, palette) : undefined,
  }));

  // A stack has no label of its own, so an empty part on top of it carries the total.
  const totals: BarSeriesOption = {
    type: 'bar',
    stack: 'day',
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

  return {
    animation: false,
    grid: { left: 0, right: 0, top: fontSize + 8, bottom: 2 },
    xAxis: { type: 'category', show: false, data: days.map((day) => day.date) },
    yAxis: {
      show: false,
      max: Math.max(SHORTEST_AXIS_MINUTES, goal ?? 0, ...days.map((day) => day.minutes)),
    },
    series: [...parts, totals].map((series) => ({ ...series, silent: true })),
  };
}
