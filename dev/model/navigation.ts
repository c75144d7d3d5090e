import { lockScreen } from './display';
import type { System } from './system';

export type Navigation = 'back' | 'home' | 'recents' | 'shade';

/** Back, Home, Recents or a pull on the shade, by button or by swipe. */
export function navigate(system: System, way: Navigation) {
  if (!system.state.screenOn) return;
  system.noteUse();
  if (getsPastShield(system, way)) {
    perform(system, way);
  } else if (way !== 'shade') {
    system.listenerFor('keys')?.key('navigation', true);
    system.listenerFor('keys')?.key('navigation', false);
  }
}

function getsPastShield({ ours: { window }, state }: System, way: Navigation) {
  if (!window?.shield) return true;
  if (way === 'back') return false;
  // A window covers the status bar, but only capture comes ahead of the system's own swipes.
  return state.swipesEscape || (way !== 'shade' && !window.captureTouches);
}

function perform(system: System, way: Navigation) {
  const { stack, shadeOpen, keyboardOpen, recentsOpen, keyguardLocked } = system.state;
  const panelsClosed = { shadeOpen: false, keyboardOpen: false };
  if (way === 'shade') system.set({ shadeOpen: true });
  else if (way === 'back' && shadeOpen) system.set({ shadeOpen: false });
  else if (way === 'back' && keyboardOpen) system.set({ keyboardOpen: false });
  else if (system.foreground === lockScreen) system.set(panelsClosed);
  else if (way === 'back' && recentsOpen) system.set({ recentsOpen: false });
  else if (way === 'back' || keyguardLocked)
    system.set({ ...panelsClosed, stack: stack.slice(0, -1) });
  else if (way === 'home') system.set({ ...panelsClosed, recentsOpen: false, stack: [] });
  else system.set({ ...panelsClosed, recentsOpen: !recentsOpen });
}
