import { useData } from '../../data/react';
import type { Preferences } from '../../rules/settings';
import { useOrPaywall } from '../../ui/useOrPaywall';

/** Resolves with false, and opens the paywall, if the change needs Premium. */
export function useChangeSettings() {
  const { commands } = useData();
  const orPaywall = useOrPaywall();
  return (changes: Partial<Preferences>) => orPaywall(commands.changeSettings(changes));
}
