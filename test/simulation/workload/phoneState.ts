import type { SeededRandom } from '../../../dev/inputModels/seededRandom';
import { screenSizes } from '../../../dev/model/screenSizes';
import { bothPermissions, type PhoneState } from '../../../dev/model/state';
import { at, DAY } from '../../support/time';

/** Includes DST transitions at midnight and of 30 minutes, and both sides of the date line. */
export const timeZones = [
  'Europe/London',
  'Europe/Berlin',
  'America/New_York',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

/** Each is shortly before New Year, or before a DST transition in one of `timeZones`. */
const installDates = ['03-10', '03-24', '03-31', '09-01', '09-29', '10-27', '12-27'];

export const generatePhoneState = (random: SeededRandom): Partial<PhoneState> => ({
  ...bothPermissions,
  bootedAt: at(`2027-${random.pickItem(installDates)}`) + random.nextInt(0, 3 * DAY),
  zone: random.pickItem(timeZones),
  size: random.pickItem(Object.values(screenSizes)),
  swipesEscape: random.nextBoolean(0.5),
  ignoresPause: random.nextBoolean(0.25),
  blocksLaunches: random.nextBoolean(0.125),
  lockScreen: random.nextBoolean(0.8),
  hasAccelerometer: random.nextBoolean(0.875),
});
