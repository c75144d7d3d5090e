// Rules that depend on both the real engine and the data layer.
import { pretendTouchLock } from '../../dev/standIns/touchLock';
import { createData } from '../../src/data';
import { momentConfig } from '../../src/rules/overlayConfig';
import { POINT_ON_VIDEO, TestPhone } from '../engine/testPhone';
import { createFakePorts } from '../support/fakePorts';
import { presentation } from '../support/presentation';
import { SqliteStorage } from '../support/sqliteStorage';
import { DAY, HOUR, MINUTE, SECOND } from '../support/time';
import { child, moment } from './phone';

let phone;
let ports;
let data;
let databaseCount = 0;

/** Starts a new JavaScript runtime on the current test's database. The engine is unaffected. */
async function startDataLayer() {
  const storage = new SqliteStorage(`file:test${databaseCount}?mode=memory&cache=shared`);
  const rethrowError = (error) => {
    throw error;
  };
  data = createData({ ...ports, storage }, () => presentation, rethrowError);
  await data.sync({ waitForStore: true });
}

beforeEach(async () => {
  databaseCount++;
  phone = new TestPhone();
  ports = createFakePorts(null);
  ports.touchLock = pretendTouchLock({ desk: { phone }, life: { lockEvents: phone.lockEvents } });
  ports.clock.now = () => phone.wallMs;
  await startDataLayer();
});

async function readSessions() {
  await data.sync();
  return (await data.queries.family(null)).sessions;
}

async function readQuota() {
  await data.sync();
  return data.queries.quota();
}

function completeHandOvers(count) {
  for (let index = 0; index < count; index++) {
    expect(phone.placeAndLock()).toBe('done');
    phone.engine.unlock();
    phone.advance(2 * MINUTE);
  }
}

async function buyAndCancelPremium() {
  await data.commands.purchase('monthly');
  ports.entitlements.listed = { status: 'none' };
}

describe('after a reset at 5 used', () => {
  beforeEach(async () => {
    completeHandOvers(5);
    await data.commands.takeReset();
  });

  test('the quota shows 5 of 5', async () => {
    expect(await readQuota()).toMatchObject({ left: 5, perDay: 5 });
  });

  test('a restarted engine allows exactly 5 more locks', () => {
    phone.kill();
    completeHandOvers(5);
    expect(phone.placeAndLock()).toBe('quota');
  });
});

test('8 Premium locks leave 5 of 5 after a lapse on the same date', async () => {
  await buyAndCancelPremium();
  phone.advance((await data.queries.premium()).until - phone.wallMs - HOUR);
  completeHandOvers(8);
  phone.advance(HOUR);
  expect(await readQuota()).toMatchObject({ unlimited: false, left: 5 });
});

test('a hand-over from the tile that is imported twice counts once', async () => {
  phone.kill();
  phone.quickStart(null);
  phone.doubleTapGhost();
  for (let index = 0; index < 7; index++) phone.tapPoint(POINT_ON_VIDEO);
  phone.advance(SECOND);
  phone.doubleTapGhost();
  phone.advance(SECOND);

  // Without the first acknowledgement, the next sync imports the same record again.
  jest.spyOn(ports.touchLock, 'acknowledge').mockResolvedValueOnce(undefined);
  await startDataLayer();

  expect(await readSessions()).toMatchObject([{ tapsCaught: 7, endReason: 'unlock' }]);
  expect(await data.queries.home()).toMatchObject({ taps: { total: 7 }, quota: { left: 4 } });
});

describe('the tile, when the second of two children is active', () => {
  let childId;
  beforeEach(async () => {
    await data.commands.purchase('monthly');
    childId = await data.commands.addChild(child('Leo'));
    await data.commands.chooseChild(childId);
    phone.quickStart(null);
  });

  test('shows that child’s name beside the ghost', () => {
    expect(phone.scene).toContainEqual(expect.objectContaining({ text: 'Leo' }));
  });

  test('records the Session for that child', async () => {
    phone.doubleTapGhost();
    expect(await readSessions()).toMatchObject([{ childId }]);
  });
});

test('a 30-minute Session stays 30 minutes when the clock is set back 1 hour', async () => {
  phone.placeAndLock();
  phone.advance(10 * MINUTE);
  phone.moveWallClock(-HOUR);
  phone.advance(20 * MINUTE);
  phone.engine.unlock();
  expect(await readSessions()).toMatchObject([{ minutes: 30 }]);
});

test.each([
  [4, false],
  [1, true],
])(
  'a 5-minute timer relocked after an emergency unlock at %i:00 has calmEnd %s',
  async (minutes, calmEnd) => {
    phone.placeAndLock({ timerMinutes: 5 });
    phone.advance(minutes * MINUTE - 5 * SECOND);
    phone.keys.down('volumeDown');
    phone.advance(5 * SECOND);
    phone.keys.up('volumeDown');
    phone.engine.lock();
    phone.advance(5 * MINUTE);
    expect(await readSessions()).toMatchObject([
      { endReason: 'timer', minutes: 5 - minutes, calmEnd },
      { endReason: 'emergency', minutes },
    ]);
  },
);

test('a kill at 95 s closes the Session as a crash at 90 s', async () => {
  const lockedAt = phone.wallMs;
  phone.placeAndLock();
  phone.advance(95 * SECOND);
  phone.kill();
  await startDataLayer();
  expect(await readSessions()).toMatchObject([
    { endReason: 'crash', endedAt: lockedAt + 90 * SECOND },
  ]);
});

test('a JavaScript reload at 95 s leaves the Session open', async () => {
  phone.placeAndLock();
  await data.sync();
  phone.advance(95 * SECOND);
  await startDataLayer();
  expect(await readSessions()).toMatchObject([{ endReason: null, endedAt: null }]);
});

describe('with shake chosen and Premium lapsed', () => {
  beforeEach(async () => {
    await buyAndCancelPremium();
    await data.commands.changeSettings({ unlockGesture: 'shake' });
    phone.advance(40 * DAY);
  });

  test('a double-tap unlocks, without a sync since the lapse', () => {
    expect(phone.placeAndLock()).toBe('done');
    phone.doubleTapGhost();
    phone.advance(SECOND);
    expect(phone.status.state).toBe('placed');
  });

  test('a shake unlocks after a renewal', async () => {
    await data.commands.purchase('monthly');
    expect(phone.placeAndLock()).toBe('done');
    phone.shake();
    phone.advance(2 * SECOND);
    expect(phone.status.state).toBe('placed');
  });
});

test('deleting the moment of a running lock stores its Session with momentId null', async () => {
  await data.commands.purchase('monthly');
  const momentId = await data.commands.addMoment(moment('Train'));
  phone.placeOverlay(momentConfig((await data.queries.moments()).all.at(-1)));
  await data.commands.deleteMoment(momentId);
  phone.engine.unlock();
  expect(await readSessions()).toMatchObject([{ momentId: null }]);
});

test('a preset whose target app is not installed places and counts nothing', async () => {
  await data.commands.updateMoment('cartoon', { targetPackage: 'test.uninstalled' });
  expect(phone.quickStart('cartoon')).toBe('appMissing');
  expect(phone.scene).toEqual([]);
  expect(await readQuota()).toMatchObject({ left: 5 });
});

test('the Car preset moves a top-left ghost to middle-left, and leaves the setting', async () => {
  await data.commands.changeSettings({ position: 'ml' });
  phone.quickStart(null);
  const middleLeft = phone.getItemCenter('ghost');

  await data.commands.changeSettings({ position: 'tl' });
  phone.quickStart('car');
  await data.sync();
  expect(phone.getItemCenter('ghost')).toEqual(middleLeft);
  expect((await data.queries.settings()).chosen.position).toBe('tl');
});

describe.each([
  ['cartoon', 30],
  ['bedtime', 15],
])('the %s preset of %i minutes, without Premium', (presetId, minutes) => {
  beforeEach(() => {
    phone.quickStart(presetId);
    phone.doubleTapGhost();
  });

  test('shows the badge 2 minutes before the end', () => {
    phone.advance((minutes - 2) * MINUTE);
    expect(phone.scene).toContainEqual(expect.objectContaining({ text: '2:00' }));
  });

  test('turns the screen off after the 3 s fade', () => {
    phone.advance(minutes * MINUTE + 3 * SECOND - 1);
    expect(phone.state.screenOn).toBe(true);
    phone.advance(1);
    expect(phone.state.screenOn).toBe(false);
  });
});
