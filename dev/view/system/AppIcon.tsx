import { appIconUri } from '../../appIcons';
import { packages } from '../../model/packages';
import type { PhoneState } from '../../model/state';

export const AppIcon = ({ app, size }: { app: string; size: number }) => (
  <img
    className="app-icon"
    src={appIconUri(app)}
    alt=""
    width={size}
    height={size}
    draggable={false}
  />
);

const unlisted: Partial<Record<string, string>> = {
  [packages.ours]: 'Touch Lock',
  [packages.call]: 'Call',
  [packages.alarm]: 'Alarm',
  [packages.emergency]: 'Emergency',
};

export const labelOf = (app: string, { installed }: PhoneState) =>
  unlisted[app] ?? installed.find(({ packageName }) => packageName === app)?.label ?? app;
