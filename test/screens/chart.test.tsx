// Jest resolves the chart library's native renderer, which the browser tests never run.
import { fireEvent, screen } from '@testing-library/react-native';
import { Text as SvgText } from 'react-native-svg';
import { openHome, press, runAndFlush } from './openApp';

async function openFamilyWithSession() {
  const { touchLock, clock } = await openHome();
  await press('Place the ghost');
  await runAndFlush(() => touchLock.lock());
  await runAndFlush(() => clock.set('2027-01-04 12:25'));
  await runAndFlush(() => touchLock.end('unlock'));
  await press('Family', 'tab');
}

// Must run first: the module registry is shared by the tests of this file.
test('ECharts is not evaluated until Family opens', async () => {
  const isEchartsLoaded = () => require.resolve('echarts/core') in require.cache;
  await openHome();
  expect(isEchartsLoaded()).toBe(false);

  await press('Family', 'tab');
  expect(isEchartsLoaded()).toBe(true);
});

test('the native renderer draws each weekday and its total', async () => {
  await openFamilyWithSession();
  fireEvent(screen.getByLabelText('Minutes each day'), 'layout', {
    nativeEvent: { layout: { width: 338.5, height: 190 } },
  });
  await runAndFlush();

  const labels = screen.UNSAFE_getAllByType(SvgText).map(({ props }) => props.children);
  expect(labels.join(' ')).toBe('Tue Wed Thu Fri Sat Sun Mon 0 0 0 0 0 0 25');
});
