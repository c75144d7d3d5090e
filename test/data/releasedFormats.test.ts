// The fixtures are what families have on their phones. Never regenerate them: add one per version.
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { SqliteStorage } from '../support/sqliteStorage';
import { newPhone } from './phone';

const fixture = (name) => path.join(__dirname, 'fixtures', name);
const folder = mkdtempSync(path.join(tmpdir(), 'touch-lock-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function open(name, source) {
  const file = path.join(folder, name);
  if (source) copyFileSync(fixture(source), file);
  const phone = newPhone(new SqliteStorage(file));
  await phone.queries.home();
  return { phone, file };
}

async function expectTheFamily({ queries }) {
  expect(await queries.home()).toMatchObject({
    children: { all: [{ name: 'Mia Rose', dailyGoalMinutes: 45 }, { name: 'Zoë 🦊' }] },
    pinnedApps: [{ packageName: 'test.cartoons', label: 'Cartoons' }],
    taps: { total: 150, due: null },
  });
  const family = await queries.family(null);
  expect(family.totals).toEqual({
    minutes: 55,
    byKind: { watching: 30, call: 10, listening: 15 },
    handOvers: 3,
    taps: 123,
    calmEnds: 2,
  });
  expect((await queries.notes(family.child.id, 1)).notes).toMatchObject([
    { minutes: 45, taps: 120 },
  ]);
  expect((await queries.moments()).all).toMatchObject([
    { targetPackage: 'test.cartoons' },
    {},
    {},
    {},
    { name: 'Train', timerMinutes: 5 },
  ]);
  expect((await queries.settings()).chosen).toMatchObject({
    position: 'bl',
    unlockGesture: 'hold',
    volumeLimit: 60,
  });
}

test('a version 1 database opens whole', async () => {
  const { phone } = await open('whole.db', 'version1.db');
  await expectTheFamily(phone);
  expect(await phone.queries.home()).toMatchObject({
    premium: { stage: 'paid' },
    quota: { left: 3, resetsLeft: 1 },
  });
  expect((await phone.queries.setup()).onboardingDone).toBe(true);
});

test('migrations give a version 1 database every column and index of a new one', async () => {
  const layout = ({ file }) =>
    new Sqlite(file, { readonly: true })
      .prepare(
        'select m.name, c.name from sqlite_master m left join pragma_table_info(m.name) c order by 1, 2',
      )
      .raw()
      .all();
  expect(layout(await open('migrated.db', 'version1.db'))).toEqual(layout(await open('new.db')));
});

test('a version 1 export imports whole', async () => {
  const phone = newPhone();
  await phone.importText(readFileSync(fixture('version1.json'), 'utf8'));
  await expectTheFamily(phone);
});
