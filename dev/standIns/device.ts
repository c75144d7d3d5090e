import project from '../../package.json';
import type { Device } from '../../src/ports/device';
import { overBridge, type Link } from './link';

const current = { androidVersion: '16', apiLevel: 36, model: 'Phone', gestureNavigation: false };
const older = { androidVersion: '11', apiLevel: 30, model: 'Older phone', gestureNavigation: true };

export const pretendDevice = ({ desk, life }: Link): Device => ({
  getFacts: () =>
    overBridge(() => ({
      ...(desk.phone.state.swipesEscape ? older : current),
      appVersion: project.version,
      maker: 'Pretend',
      hasAccelerometer: desk.phone.state.hasAccelerometer,
    })),
  languages: () => [desk.extras.language],
  isAppInFront: () => desk.appInFront,
  onFrontChange(listener) {
    let inFront = desk.appInFront;
    return life.pulses.subscribe(() => {
      if (inFront === desk.appInFront) return;
      inFront = desk.appInFront;
      listener(inFront);
    });
  },
  onBack(handler) {
    life.backHandlers.add(handler);
    return () => void life.backHandlers.delete(handler);
  },
  setAccessibilityFocus(view) {
    // React Native for Web's host instances are DOM elements.
    const element = view as unknown as HTMLElement;
    element.tabIndex = -1;
    element.style.outline = 'none';
    element.focus({ preventScroll: true });
  },
});
