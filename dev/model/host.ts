import type { LockEvent } from '../../src/ports/touchLock';
import type { Conditions, Host, OverlayWindow } from '../engine/types';
import type { Apps } from './apps';
import type { Notifications } from './notifications';
import { packages, roles } from './packages';
import type { Power } from './power';
import type { Signal } from './signal';
import { maxVolume, type PhoneState } from './state';
import type { System } from './system';
import { Timer } from './timeline';
import { utcOffsetMs } from './utcOffset';

interface Hosting extends System {
  apps: Apps;
  power: Power;
  notifications: Notifications;
  lockEvents: Signal<[LockEvent]>;
  wakeUps: Signal;
  hapticTicks: Signal;
  failures: string[];
  showWindow(window: OverlayWindow | null): void;
}

const conditionsOf = (state: PhoneState): Conditions => ({
  overlayAllowed: state.overlay,
  serviceRunning: state.accessibility === 'running',
  screenOn: state.screenOn,
  keyguardLocked: state.keyguardLocked,
  ringing: state.call === 'ringing',
  alarmSounding: state.alarmSounding,
  inPhoneCall: state.call === 'connected',
  inAppCall: state.inVideoCall,
  screenReaderOn: state.screenReaderOn,
});

/** The phone as one life of our process sees it. */
export function createHost(phone: Hosting, storage: Host['storage']): Host {
  const { ours, state, apps } = phone;

  // An engine killed in the middle of a call runs on to the end of it, and must change nothing.
  const alive = () => phone.ours === ours;
  const ifAlive =
    <Args extends unknown[]>(effect: (...args: Args) => void) =>
    (...args: Args) => {
      if (alive()) effect(...args);
    };
  const wakeUp = new Timer(
    phone.timeline,
    ifAlive(() => ours.engine?.wake()),
  );
  const isLaunchable = (app: string) => app === packages.ours || apps.isInstalled(app);
  const pause = ifAlive(() => {
    if (!state.ignoresPause) phone.set({ player: null });
  });

  return {
    clock: {
      elapsedMs: () => phone.now,
      wallMs: () => phone.wallMs,
      utcOffsetMs: (wallMs) => utcOffsetMs(state.zone, wallMs),
      wakeAt: (elapsedMs) => wakeUp.set(elapsedMs),
    },
    storage: {
      read: (file) => storage.read(file),
      replace: (file, text) => alive() && storage.replace(file, text),
      append: (file, text) => alive() && storage.append(file, text),
      newId: () => storage.newId(),
    },
    screen: {
      display: () => phone.display,
      setWindow(window) {
        const refused = window && (state.refusesWindow || state.accessibility !== 'running');
        if (refused || !alive()) return false;
        phone.showWindow(window);
        return true;
      },
      paint: ifAlive((scene) => {
        ours.scene = scene;
        phone.changed.emit({});
      }),
      closeShade: ifAlive(() => phone.set({ shadeOpen: false })),
      turnOff: ifAlive(() => phone.power.turnOff()),
    },
    audio: {
      volume: () => state.volume,
      maxVolume: () => maxVolume,
      setVolume: ifAlive((volume) => {
        if (ours.audioRights || phone.foreground === packages.ours) phone.set({ volume });
      }),
      isPlaying: () => state.player !== null,
      pause,
      interrupt: pause,
    },
    apps: {
      roles: () => roles,
      isLaunchable,
      open: ifAlive((app) => {
        if (isLaunchable(app) && !state.blocksLaunches) apps.start(app);
      }),
    },
    phone: {
      conditions: () => conditionsOf(state),
      hasAccelerometer: () => state.hasAccelerometer,
      listen(listening) {
        ours.listening = listening;
      },
      holdAudioRights(hold) {
        ours.audioRights = hold;
      },
      hapticTick: ifAlive(() => phone.hapticTicks.emit()),
      notifyParent: ifAlive((title, text) =>
        phone.notifications.post({ kind: 'lock', title, text }),
      ),
      logFailure: ifAlive((message) => phone.failures.push(message)),
    },
    parentApp: {
      emit: ifAlive((event) => phone.lockEvents.emit(event)),
      bringToFront: ifAlive(() => apps.start(packages.ours)),
      sendToBack: ifAlive(() => apps.sendToBack(packages.ours)),
      wake: ifAlive(() => phone.wakeUps.emit()),
      offerShortcuts: ifAlive((shortcuts) => phone.set({ shortcuts })),
    },
  };
}
