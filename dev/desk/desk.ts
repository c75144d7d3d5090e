import type { LockStatus } from '../../src/ports/touchLock';
import type { Navigation } from '../model/navigation';
import { packages } from '../model/packages';
import { PretendPhone } from '../model/pretendPhone';
import { Signal } from '../model/signal';
import { AppLife } from './appLife';
import type { Dialog, DialogContent } from './dialog';
import { freshExtras, type Errand, type Extras } from './extras';
import { Pace } from './pace';
import { clearSavedState, load, save } from './saved';
import { ToddlerPlayback } from './toddlerPlayback';

const tickMs = 40;

/**
 * The pretend phone as it lies in a browser: the model in real time, the app's JavaScript, and the
 * dialogs of other apps. A reload of the page is, to the phone, a restart of our process.
 */
export class Desk {
  readonly phone: PretendPhone;
  readonly pace: Pace;
  readonly toddlerPlayback: ToddlerPlayback;
  /** Fires once after a batch of changes, and never from inside the engine. */
  readonly settled = new Signal();
  revision = 0;
  extras: Extras;
  status: LockStatus;
  app: AppLife | null = null;
  dialog: Dialog | null = null;
  private settling = false;
  private away = false;
  private isResetting = false;

  constructor() {
    const saved = load();
    this.extras = { ...freshExtras(), ...saved?.extras };
    const phone = new PretendPhone({
      zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      // Someone who is reading the guide should not have to look for the power key.
      screenTimeoutMs: null,
      stack: [packages.ours],
      recents: [packages.ours],
      ...saved?.phone,
      volumePanelOpen: false,
    });
    const awayMs = saved && !this.extras.clockHeld ? Date.now() - saved.realMs : 0;
    phone.moveWallClock((saved?.wallMs ?? Date.now()) + awayMs - phone.wallMs);
    this.phone = phone;
    this.pace = new Pace(phone, () => this.extras.clockHeld);
    this.toddlerPlayback = new ToddlerPlayback(phone, () => this.settleSoon());

    phone.changed.subscribe(() => this.settleSoon());
    phone.deaths.subscribe(() => this.endApp());
    phone.wakeUps.subscribe(() => this.runningApp().deliveries.add('wakeUp'));
    phone.lockEvents.subscribe((event) => {
      queueMicrotask(() => this.app?.lockEvents.emit(event));
      this.settleSoon();
    });
    this.status = phone.engine.getStatus();
    this.settleSoon();

    setInterval(() => {
      this.pace.catchUp();
      this.app?.pulses.emit();
    }, tickMs);
    addEventListener('pagehide', () => this.save());
  }

  get appInFront() {
    const { state, foreground } = this.phone;
    return state.screenOn && foreground === packages.ours && !this.dialog && !this.away;
  }

  set(extras: Partial<Extras>) {
    this.extras = { ...this.extras, ...extras };
    this.settleSoon();
  }

  /** For a change that on a phone takes a trip to another app, from which ours then comes back. */
  whileAway(change: () => void) {
    this.away = true;
    this.app?.pulses.emit();
    change();
    this.away = false;
    this.settleSoon();
  }

  skip(byMs: number) {
    this.phone.advance(byMs);
    this.settleSoon();
  }

  /** Back goes to the window in front first, which may have a use for it. */
  navigate(way: Navigation) {
    const { state, shielded, foreground } = this.phone;
    const toWindow =
      way === 'back' && !shielded && !state.shadeOpen && foreground === packages.ours;
    if (toWindow && this.dialog) this.dialog.dismiss();
    else if (!toWindow || !this.app?.takesBack()) this.phone.navigate(way);
  }

  /** Resolves with `ifDismissed` unless the dialog calls `close` with an answer. */
  ask<Answer>(ifDismissed: Answer, content: (close: (answer: Answer) => void) => DialogContent) {
    if (this.dialog) return Promise.reject(new Error('Another dialog is already open.'));
    return new Promise<Answer>((resolve) => {
      const close = (answer: Answer) => {
        this.dialog = null;
        this.settleSoon();
        resolve(answer);
      };
      this.dialog = { ...content(close), dismiss: () => close(ifDismissed) };
      this.settleSoon();
    });
  }

  openWeeklyNotice() {
    this.runningApp().deliveries.add('weeklyNotice');
  }

  /** Restarts the app's JavaScript alone, so a lock runs on. */
  run(errand: Errand) {
    this.set({ errands: [...new Set([...this.extras.errands, errand])] });
    this.endApp();
    this.runningApp();
  }

  resetPhone() {
    this.isResetting = true;
    clearSavedState();
    indexedDB.deleteDatabase(this.extras.databaseName);
    location.reload();
  }

  private runningApp() {
    this.settleSoon();
    return (this.app ??= new AppLife());
  }

  private endApp() {
    this.app = null;
    this.dialog = null;
    this.settleSoon();
  }

  private settleSoon() {
    if (this.settling) return;
    this.settling = true;
    queueMicrotask(() => {
      this.followActivity();
      this.status = this.phone.engine.getStatus();
      this.save();
      this.settling = false;
      this.revision += 1;
      this.settled.emit();
      this.app?.pulses.emit();
    });
  }

  private followActivity() {
    const { state, foreground } = this.phone;
    if (foreground === packages.ours) this.runningApp().hasActivity = true;
    else this.dialog?.dismiss();
    if (this.app && !state.recents.includes(packages.ours)) this.app.hasActivity = false;
  }

  private save() {
    if (this.isResetting) return;
    const { state, wallMs } = this.phone;
    save({ phone: state, extras: this.extras, wallMs, realMs: Date.now() });
  }
}

declare global {
  interface Window {
    /** How the app's frame, and the browser tests, reach the page's one desk. */
    desk?: Desk;
  }
}
