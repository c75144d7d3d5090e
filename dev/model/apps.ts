import { isPlayer, isUrgent, packages } from './packages';
import type { System } from './system';

export const without = (apps: string[], app: string) => apps.filter((other) => other !== app);

/** Which app is in front, and which lie behind it. */
export class Apps {
  constructor(private readonly system: System) {}

  isInstalled(app: string) {
    return this.system.state.installed.some(({ packageName }) => packageName === app);
  }

  /** As a person opens it, or as an urgent screen opens itself. */
  open(app: string) {
    const { screenOn, keyguardLocked } = this.system.state;
    const secureCamera = keyguardLocked && app === packages.camera;
    this.system.noteUse();
    this.system.set({
      ...this.inFront(app),
      shadeOpen: false,
      secureCamera,
      screenOn: screenOn || isUrgent(app) || app === packages.camera,
    });
  }

  /** As another app starts it, which neither wakes the screen nor closes the shade. */
  start(app: string) {
    this.system.set(this.inFront(app));
  }

  sendToBack(app: string) {
    this.system.set({ stack: without(this.system.state.stack, app) });
  }

  /** Removes the task of `app`, as a swipe in Recents does. */
  close(app: string) {
    const { stack, recents, player, inVideoCall, keyboardOpen } = this.system.state;
    this.system.set({
      keyboardOpen: keyboardOpen && app !== this.system.foreground,
      stack: without(stack, app),
      recents: without(recents, app),
      player: player === app ? null : player,
      inVideoCall: inVideoCall && app !== packages.videoCall,
    });
  }

  uninstall(app: string) {
    const { installed } = this.system.state;
    this.system.set({ installed: installed.filter(({ packageName }) => packageName !== app) });
    this.close(app);
  }

  /** An app comes back as it was left. Only a fresh start plays, or places the video call. */
  private inFront(app: string) {
    const { stack, recents, player, inVideoCall } = this.system.state;
    const fresh = !recents.includes(app);
    return {
      stack: [...without(without(stack, packages.emergency), app), app],
      recents: isUrgent(app) ? recents : [...without(recents, app), app],
      recentsOpen: false,
      keyboardOpen: false,
      player: fresh && isPlayer(app) ? app : player,
      inVideoCall: inVideoCall || (fresh && app === packages.videoCall),
    };
  }
}
