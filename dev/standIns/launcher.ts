import type { Launcher } from '../../src/ports/launcher';
import { appIconUri } from '../appIcons';
import { askYesOrNo, overBridge, type Link } from './link';

export const pretendLauncher = ({ desk }: Link): Launcher => ({
  listApps: () => overBridge(() => desk.phone.state.installed),
  getAppIcon: (app) =>
    overBridge(() => (desk.phone.apps.isInstalled(app) ? appIconUri(app) : null)),
  async addTile() {
    // An app can ask for its tile only from Android 13.
    if (desk.phone.state.swipesEscape) return 'unsupported';
    if (desk.extras.tileAdded) return 'alreadyAdded';
    const tileAdded = await askYesOrNo(desk, {
      from: 'Android',
      title: 'Add this tile to Quick Settings?',
      message: 'You will find it by pulling down the status bar.',
      yes: 'Add tile',
      no: 'Do not add tile',
    });
    desk.set({ tileAdded });
    return tileAdded ? 'added' : 'declined';
  },
  addWidget() {
    if (desk.extras.widgetAdded) return Promise.resolve('alreadyAdded');
    // The launcher never tells an app how its request went.
    void askYesOrNo(desk, {
      from: 'Launcher',
      title: 'Add this widget to the home screen?',
      message: 'One tap on it places the ghost.',
      yes: 'Add to home screen',
      no: 'Cancel',
    }).then((widgetAdded) => desk.set({ widgetAdded }));
    return Promise.resolve('asked');
  },
  async openSubscriptions() {
    const cancelled = await askYesOrNo(desk, {
      from: 'Pretend store',
      title: 'Subscriptions',
      message: 'If you cancel, Premium lasts for the time that was paid for.',
      yes: 'Cancel subscription',
      no: 'Close',
    });
    if (cancelled) desk.set({ subscription: { status: 'none' } });
  },
});
