import { useLingui } from '@lingui/react/macro';

/** Writes whole minutes as "45 min", "2 h" or "1 h 10 min". */
export function useDuration() {
  const { t } = useLingui();
  return (total: number) => {
    const hours = Math.floor(total / 60);
    const minutes = total % 60;
    if (hours === 0) return t`${minutes} min`;
    return minutes === 0 ? t`${hours} h` : t`${hours} h ${minutes} min`;
  };
}
