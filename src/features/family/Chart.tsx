// The package root needs Skia, and Metro would bundle all of `echarts/charts` for one bar chart.
import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import { init, use as register } from 'echarts/core';
import 'echarts/lib/chart/bar';
import 'echarts/lib/component/gridSimple';
import 'echarts/lib/component/markLine';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import type { ChartOption } from './chartOption';

register([SVGRenderer]);

interface Props {
  option: ChartOption;
  width: number;
  height: number;
}

/** Hidden from screen readers: the caller must provide accessibility labels for the data. */
export function Chart({ option, width, height }: Props) {
  const svgChartRef = useRef<HTMLElement>(null);

  useEffect(() => {
    const chart = init(svgChartRef.current, null, { renderer: 'svg', width, height });
    chart.setOption(option);
    return () => chart.dispose();
  }, [option, width, height]);

  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <SvgChart ref={svgChartRef} handleGesture={false} />
    </View>
  );
}
