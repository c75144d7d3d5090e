import { packages } from '../../dev/model/packages';
import { MINUTE_MS } from '../../src/rules/calendar';
import { createLockedPhone, overlayStrings, TestPhone } from './testPhone';

/** Opens the camera after the adoption window, then waits for the 1 s relaunch deadline. */
function interruptWithCamera(phone) {
  phone.advance(3000);
  phone.apps.open(packages.camera);
  phone.advance(1000);
}

it('relaunches the first app that appears after a moment locks', () => {
  const phone = createLockedPhone();
  interruptWithCamera(phone);
  expect(phone.foreground).toBe(packages.video);
});

it("relaunches the moment's targetPackage when it has one", () => {
  const phone = createLockedPhone({ targetPackage: packages.game });
  interruptWithCamera(phone);
  expect(phone.foreground).toBe(packages.game);
});

it('relaunches the app that was in front at the double-tap, not the pinned app', () => {
  const phone = new TestPhone();
  phone.placeOverlay({ targetPackage: packages.game });
  phone.apps.open(packages.story);
  phone.doubleTapGhost();
  interruptWithCamera(phone);
  expect(phone.foreground).toBe(packages.story);
});

it('relaunches our own app in Practice', () => {
  const phone = createLockedPhone({ practice: true });
  interruptWithCamera(phone);
  expect(phone.foreground).toBe(packages.ours);
});

it('places no ghost when targetPackage is not installed', () => {
  const phone = new TestPhone();
  expect(phone.placeAndLock({ targetPackage: 'com.example.uninstalled' })).toBe('appMissing');
  expect(phone.status.state).toBe('hidden');
  expect(phone.journal).toEqual([]);
});

describe('a lock over the launcher', () => {
  let phone;
  beforeEach(() => {
    phone = new TestPhone();
    phone.apps.close(packages.video);
    phone.placeAndLock();
  });

  it('stays locked and shows the no-content hint after 2 s', () => {
    phone.advance(2000);
    expect(phone.status.state).toBe('locked');
    expect(phone.noteText).toBe(overlayStrings.noContent);
  });

  it('relaunches nothing', () => {
    interruptWithCamera(phone);
    expect(phone.foreground).toBe(packages.camera);
  });
});

describe('when Android drops the relaunch for 21 s', () => {
  let phone;
  beforeEach(() => {
    phone = createLockedPhone({}, { state: { blocksLaunches: true } });
    interruptWithCamera(phone);
    phone.advance(20_000);
    phone.set({ blocksLaunches: false });
  });

  it('backs off while staying locked', () => {
    phone.advance(5000);
    expect(phone.foreground).toBe(packages.camera);
    expect(phone.status.state).toBe('locked');
  });

  it('retries within 15 s', () => {
    phone.advance(15_000);
    expect(phone.foreground).toBe(packages.video);
  });
});

describe('privacy', () => {
  it('writes no package name to the journal', () => {
    const phone = createLockedPhone({ targetPackage: packages.game });
    interruptWithCamera(phone);
    phone.advance(MINUTE_MS);
    phone.engine.unlock();
    expect(phone.state.files.journal).toContain('"ended"');
    expect(phone.state.files.journal).not.toContain(packages.game);
    expect(phone.state.files.journal).not.toContain(packages.camera);
  });

  it('subscribes only to window events while placed', () => {
    const phone = createLockedPhone();
    phone.engine.unlock();
    expect(phone.ours.listening).toEqual({ windows: true, keys: false, motion: false });
  });

  it('subscribes to nothing while hidden', () => {
    const phone = createLockedPhone();
    phone.engine.removeOverlay();
    expect(phone.ours.listening).toEqual({ windows: false, keys: false, motion: false });
  });
});
