import type { PhoneState } from '../model/state';
import type { Extras } from './extras';

export const savedKey = 'pretend-phone';

/** What is left out takes its fresh value. */
export interface Saved {
  phone: Partial<PhoneState>;
  extras: Partial<Extras>;
  /** The pretend phone's wall clock, and the real one at the same instant. */
  wallMs: number;
  realMs: number;
}

export function load() {
  const text = localStorage.getItem(savedKey);
  return text === null ? null : (JSON.parse(text) as Saved);
}

export const save = (saved: Saved) => localStorage.setItem(savedKey, JSON.stringify(saved));

export const clearSavedState = () => localStorage.removeItem(savedKey);
