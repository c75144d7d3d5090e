import { getRectCenter } from '../../dev/model/geometry';
import { packages } from '../../dev/model/packages';
import { PretendPhone } from '../../dev/model/pretendPhone';
import { bothPermissions } from '../../dev/model/state';
import { premiumPlan } from '../../dev/replay/lockedPhone';
import { plainConfig } from '../../src/rules/overlayConfig';
import { presentation } from '../support/presentation';

export const overlayStrings = presentation.words;
export const POINT_ON_VIDEO = { x: 150, y: 300 };

const initialState = {
  ...bothPermissions,
  notificationPermission: 'granted',
  screenTimeoutMs: null,
};

/** A pretend phone with a Premium plan, and our app in front of a playing video. */
export class TestPhone extends PretendPhone {
  emittedEvents = [];
  hapticTickCount = 0;

  constructor({ settings = {}, plan = {}, state = {} } = {}) {
    super({ ...initialState, ...state });
    this.plan = { ...premiumPlan(settings), ...plan };
    this.engine.setPlan(this.plan);
    this.lockEvents.subscribe((event) => this.emittedEvents.push(event));
    this.hapticTicks.subscribe(() => this.hapticTickCount++);
    this.apps.open(packages.video);
    this.apps.open(packages.ours);
  }

  get status() {
    return this.engine.getStatus();
  }

  get journal() {
    return this.engine.readJournal();
  }

  get noteText() {
    return this.findSceneItem('note')?.text;
  }

  get sceneItemIds() {
    return this.scene.map((item) => item.id);
  }

  findSceneItem(id) {
    return this.scene.find((item) => item.id === id);
  }

  getItemCenter(id) {
    return getRectCenter(this.findSceneItem(id).rect);
  }

  updatePlan(changes) {
    this.plan = { ...this.plan, ...changes };
    this.engine.setPlan(this.plan);
  }

  placeOverlay(config = {}) {
    return this.engine.placeOverlay({ ...plainConfig(), ...config });
  }

  placeAndLock(config = {}) {
    return this.placeOverlay({ ...config, lockAtOnce: true });
  }

  /** Takes 80 ms. */
  tapPoint({ x, y }) {
    this.touch('down', 0, x, y);
    this.advance(80);
    this.touch('up', 0, x, y);
  }

  tapItem(id) {
    this.tapPoint(this.getItemCenter(id));
  }

  doubleTapGhost() {
    this.tapItem('ghost');
    this.advance(120);
    this.tapItem('ghost');
  }
}

export function createLockedPhone(config = {}, options = {}) {
  const phone = new TestPhone(options);
  phone.placeAndLock(config);
  return phone;
}
