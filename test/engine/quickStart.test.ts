import { packages } from '../../dev/model/packages';
import { PretendPhone } from '../../dev/model/pretendPhone';
import { plainConfig } from '../../src/rules/overlayConfig';
import { createLockedPhone, TestPhone } from './testPhone';

const carConfig = { ...plainConfig(packages.game), momentId: 'car', lockAtOnce: true };
const plan = { shortcuts: [{ id: 'car', label: 'Car', config: carConfig }] };

it('starts a shortcut from the stored plan in a new process', () => {
  const phone = new TestPhone({ plan });
  phone.kill();
  phone.quickStart('car');
  expect(phone.status).toMatchObject({ state: 'locked', momentId: 'car' });
  expect(phone.foreground).toBe(packages.game);
});

it.each([
  ['the tile', (phone) => phone.quickStart(null)],
  ['a shortcut', (phone) => phone.quickStart('car')],
  ['placeOverlay', (phone) => phone.placeOverlay()],
])('ignores %s while locked', (_, requestPlacement) => {
  const phone = createLockedPhone({ timerMinutes: 5 }, { plan });
  const statusBefore = phone.status;
  expect(requestPlacement(phone)).toBe('ignored');
  expect(phone.status).toEqual(statusBefore);
});

it("keeps a placed ghost's moment when the tile is tapped", () => {
  const phone = new TestPhone();
  phone.placeOverlay({ momentId: 'cartoon' });
  phone.quickStart(null);
  expect(phone.status.momentId).toBe('cartoon');
});

it.each([
  ['a permission is missing', () => new TestPhone({ state: { overlay: false } })],
  ['the app has never run', () => new PretendPhone()],
])('opens our app with a permissions request when %s', (_, createPhone) => {
  const phone = createPhone();
  phone.navigate('home');
  phone.quickStart(null);
  expect(phone.foreground).toBe(packages.ours);
  expect(phone.engine.takeRequest()).toBe('permissions');
});
