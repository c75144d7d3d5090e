// The package root needs Skia, and Metro would bundle all of `echarts/charts` for one bar chart.
import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import { init, use as register } from 'echarts/core';
import 'echarts/lib/chart/bar';
import 'echarts/lib/component/gridSimple';
import 'echarts/lib/component/markLine';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import type { ChartOption } from './chartOption';

register([SVGRenderer]);

/** As wide as its parent. Screen readers pass over it, so give its figures in words too. */
export function Chart({ option, height }: { option: ChartOption; height: number }) {
  const surface = useRef<HTMLElement>(null);
  const [width, setWidth] = useState(0);

  useEffect(() => {
    if (width === 0) return;
    const chart = init(surface.current, null, { renderer: 'svg', width, height });
    chart.setOption(option);
    return () => chart.dispose();
  }, [option, width, height]);

  return (
    <View
      aria-hidden
      style={{ height, pointerEvents: 'none' }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <SvgChart ref={surface} handleGesture={false} />
    </View>
  );
}
