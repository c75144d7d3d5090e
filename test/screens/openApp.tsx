import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import { logger } from '@nozbe/watermelondb/utils/common';
import { act, configure, render, screen, userEvent } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createApp } from '../../src/app/createApp';
import { migrations } from '../../src/data/migrations';
import { schema } from '../../src/data/schema';
import { createFakePorts } from '../support/fakePorts';

logger.silence();
jest.useFakeTimers();
configure({ asyncUtilTimeout: 3000 });

const metrics = {
  frame: { x: 0, y: 0, width: 412, height: 892 },
  insets: { top: 24, bottom: 24, left: 0, right: 0 },
};

/** Stand-in ports, and the one app that runs on them. */
export function newPhone() {
  const ports = createFakePorts({
    adapter: new LokiJSAdapter({
      schema,
      migrations,
      useWebWorker: false,
      useIncrementalIndexedDB: true,
      extraLokiOptions: { autosave: false },
    }),
    flush: () => Promise.resolve(),
  });
  return { ...ports, app: createApp(ports) };
}

/** Runs `action`, then advances the fake timers until the app has finished rendering. */
export const runAndFlush = (action: () => unknown = () => {}) =>
  act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(500);
  });

export async function press(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
  await runAndFlush();
}

export async function openApp(ports = newPhone()) {
  const { Root } = ports.app;
  render(
    <SafeAreaProvider initialMetrics={metrics}>
      <Root />
    </SafeAreaProvider>,
  );
  await runAndFlush();
  return ports;
}

export async function openHome(ports = newPhone()) {
  await openApp(ports);
  await press('Skip');
  await screen.findByRole('button', { name: 'Place the ghost' });
  return ports;
}
