import { useLingui } from '@lingui/react/macro';
import type { InstalledApp } from '../../ports/launcher';
import { useInstalledApps } from '../../ui/useInstalledApps';

export interface TargetApp extends InstalledApp {
  gone: boolean;
}

/** A moment stores only a package name. This finds what the phone calls that app now. */
export function useTargetApps() {
  const { t } = useLingui();
  const installed = useInstalledApps().value;
  return (packageName: string | null): TargetApp | null => {
    if (packageName === null) return null;
    if (!installed) return { packageName, label: t`Your chosen app`, gone: false };
    const app = installed.find((each) => each.packageName === packageName);
    return { packageName, label: app?.label ?? t`Its app is no longer on this phone`, gone: !app };
  };
}
