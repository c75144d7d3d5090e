import { isBedtime } from '../../rules/bedtime';
import { settingsInForce } from '../../rules/limits';
import type { Preferences, Setup } from '../../rules/settings';
import type { Reading } from '../store';
import { readPremium } from './premium';

export async function readSettings(reading: Reading) {
  const chosen: Preferences = await reading.db.single('settings');
  const premium = await readPremium(reading);
  return {
    chosen,
    inForce: settingsInForce(chosen, premium.active),
    bedtime: isBedtime(chosen.bedtimeMode, reading.now, reading.zone),
    premium,
  };
}

export const readSetup = ({ db }: Reading): Promise<Setup> => db.single('setup');
