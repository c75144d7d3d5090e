// The fixtures are files that released versions wrote. Never regenerate one: add one per version.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PretendPhone } from '../../dev/model/pretendPhone';
import { bothPermissions } from '../../dev/model/state';

const readFixture = (name) => readFileSync(path.join(__dirname, 'fixtures', name), 'utf8');

let phone;
beforeEach(() => {
  const files = {
    plan: readFixture('plan-version1.json'),
    journal: readFixture('journal-version1.jsonl'),
  };
  phone = new PretendPhone({ ...bothPermissions, files });
});

it('starts a shortcut from a version 1 plan', () => {
  phone.quickStart('cartoon');
  expect(phone.engine.getStatus()).toMatchObject({ state: 'locked', secondsLeft: 30 * 60 });
});

it('reads the sessions of a version 1 journal', () => {
  expect(phone.engine.readJournal()).toMatchObject([
    { childId: 'mia', momentId: null, durationMs: 10_000, tapsCaught: 1, endReason: 'unlock' },
    { childId: 'mia', momentId: 'cartoon', durationMs: 30_000, tapsCaught: 2, endReason: 'crash' },
  ]);
});

it('reads the daily counts of a version 1 journal', () => {
  expect(phone.engine.getStatus().counted).toEqual({ '2027-01-06': 2 });
});
