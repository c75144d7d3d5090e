import type { Ports } from '../../src/ports';
import type { Clock } from '../../src/ports/clock';
import type { Device, DeviceFacts } from '../../src/ports/device';
import type {
  BillingPeriod,
  EntitlementProvider,
  Offering,
  PurchaseResult,
  StoreAnswer,
} from '../../src/ports/entitlementProvider';
import type { AddResult, Launcher } from '../../src/ports/launcher';
import type { NotificationPermission, Notifier, WeeklyNotice } from '../../src/ports/notifier';
import type { Permissions, PermissionStatus, SettingsPage } from '../../src/ports/permissions';
import type { PickedFile, Sharer, StickerPackResult } from '../../src/ports/sharer';
import type { Storage } from '../../src/ports/storage';
import { FakeClock } from './fakeClock';
import { FakeTouchLock } from './fakeTouchLock';

function listen<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function keep<Item>(items: Item[], item: Item) {
  items.push(item);
  return Promise.resolve();
}

class FakeDevice implements Device {
  facts: DeviceFacts = {
    appVersion: '1.0.0',
    androidVersion: '15',
    apiLevel: 35,
    maker: 'Test',
    model: 'Phone',
    gestureNavigation: true,
    hasAccelerometer: true,
  };
  languageTags = ['en-GB'];
  private inFront = true;
  private readonly frontListeners = new Set<(inFront: boolean) => void>();
  private readonly backHandlers = new Set<() => boolean>();

  getFacts = () => Promise.resolve(this.facts);
  languages = () => this.languageTags;
  isAppInFront = () => this.inFront;
  onFrontChange = (listener: (inFront: boolean) => void) => listen(this.frontListeners, listener);
  onBack = (handler: () => boolean) => listen(this.backHandlers, handler);
  setAccessibilityFocus = () => {};

  setInFront(inFront: boolean) {
    this.inFront = inFront;
    for (const listener of this.frontListeners) listener(inFront);
  }

  /** False if the app would be left. */
  pressBack = () => [...this.backHandlers].reverse().some((handler) => handler());
}

class FakeStore implements EntitlementProvider {
  listed: StoreAnswer = { status: 'none' };
  nextPurchase: PurchaseResult['status'] = 'active';
  absent = false;

  constructor(private readonly clock: Clock) {}

  offerings = () =>
    this.answer<Offering[]>([
      { period: 'monthly', price: '£1.99' },
      { period: 'yearly', price: '£14.99' },
    ]);
  restore = () => this.answer(this.listed);
  checkEntitlements = () => this.answer(this.listed);

  purchase = (period: BillingPeriod) => {
    const status = this.nextPurchase;
    if (status !== 'active') return this.answer<PurchaseResult>({ status });
    const bought = { status, period, purchasedAt: this.clock.now() };
    if (!this.absent) this.listed = bought;
    return this.answer(bought);
  };

  private answer<Answer>(answer: Answer) {
    return this.absent ? Promise.reject(new Error('No store')) : Promise.resolve(answer);
  }
}

class FakeLauncher implements Launcher {
  apps = [
    { packageName: 'test.cartoons', label: 'Cartoons' },
    { packageName: 'test.stories', label: 'Stories' },
  ];
  addResult: AddResult = 'added';

  listApps = () => Promise.resolve(this.apps);
  getAppIcon = (wanted: string) =>
    Promise.resolve(
      this.apps.some((app) => app.packageName === wanted) ? `file:///${wanted}.png` : null,
    );
  addTile = () => Promise.resolve(this.addResult);
  addWidget = () => Promise.resolve(this.addResult);
  openSubscriptions = () => Promise.resolve();
}

class FakeNotifier implements Notifier {
  permission: NotificationPermission = 'granted';
  /** Every call, oldest first. */
  readonly scheduled: (WeeklyNotice | null)[] = [];
  readonly openListeners = new Set<() => void>();

  getPermission = () => Promise.resolve(this.permission);
  requestPermission = () => {
    if (this.permission === 'askable') this.permission = 'granted';
    return this.getPermission();
  };
  scheduleWeekly = (notice: WeeklyNotice | null) => keep(this.scheduled, notice);
  onWeeklyOpened = (listener: () => void) => listen(this.openListeners, listener);
}

class FakePermissions implements Permissions {
  status: PermissionStatus = {
    overlay: true,
    accessibility: 'running',
    advancedProtection: false,
    batteryOptimised: false,
    screenReaderOn: false,
  };
  readonly opened: SettingsPage[] = [];

  getStatus = () => Promise.resolve(this.status);
  openSettings = (page: SettingsPage) => keep(this.opened, page);
}

class FakeSharer implements Sharer {
  readonly shared: { fileName?: string; text?: string }[] = [];
  picked: PickedFile | null = null;
  packResult: StickerPackResult = { status: 'added' };

  shareDrawing: Sharer['shareDrawing'] = (_, { fileName }) => keep(this.shared, { fileName });
  shareText = (text: string) => keep(this.shared, { text });
  shareJson = (fileName: string, text: string) => keep(this.shared, { fileName, text });
  shareSticker = (fileName: string) => keep(this.shared, { fileName });
  addStickerPack = () => Promise.resolve(this.packResult);
  pickFile = () => Promise.resolve(this.picked);
}

/** A phone on which all is granted, at noon on Monday 4 January 2027 in London. */
export function createFakePorts<Kept extends Storage>(storage: Kept) {
  const clock = new FakeClock();
  return {
    clock,
    device: new FakeDevice(),
    entitlements: new FakeStore(clock),
    launcher: new FakeLauncher(),
    notifier: new FakeNotifier(),
    permissions: new FakePermissions(),
    sharer: new FakeSharer(),
    storage,
    touchLock: new FakeTouchLock(clock),
  } satisfies Ports;
}
