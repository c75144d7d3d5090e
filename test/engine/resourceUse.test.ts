import { MINUTE_MS } from '../../src/rules/calendar';
import { createLockedPhone, POINT_ON_VIDEO } from './testPhone';

it('wakes once a second while locked and untouched, with a resumed timer and a volume limit', () => {
  const config = { timerMinutes: 5, hideGhost: true };
  const phone = createLockedPhone(config, { settings: { volumeLimit: 50 } });
  phone.advance(12_345);
  phone.engine.unlock();
  phone.engine.lock();
  const wakeSpy = jest.spyOn(phone.engine, 'wake');
  phone.advance(240_000);
  expect(wakeSpy).toHaveBeenCalledTimes(240);
});

describe('hidden after a timer, with the volume restored', () => {
  let phone;
  beforeEach(() => {
    phone = createLockedPhone({ timerMinutes: 5 });
    phone.advance(5 * MINUTE_MS + 5000);
  });

  it('schedules no wake-up', () => {
    const wakeSpy = jest.spyOn(phone.engine, 'wake');
    phone.advance(48 * 60 * MINUTE_MS);
    expect(wakeSpy).not.toHaveBeenCalled();
  });

  it('stops the foreground service', () => {
    expect(phone.ours.audioRights).toBe(false);
  });
});

it('defers writing caught taps until the next heartbeat', () => {
  const phone = createLockedPhone();
  const filesBefore = phone.state.files;
  for (let index = 0; index < 100; index++) phone.tapPoint(POINT_ON_VIDEO);
  expect(phone.state.files).toBe(filesBefore);
  phone.advance(30_000);
  expect(phone.journal).toMatchObject([{ kind: 'heartbeat', tapsCaught: 100 }]);
});
