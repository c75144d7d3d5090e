import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';

import type { SettingsPage } from '../../../src/ports/permissions';
import { packages } from '../../model/packages';
import type { PretendPhone } from '../../model/pretendPhone';
import { Switch } from '../Switch';
import { AppIcon, labelOf } from '../system/AppIcon';
import { useDesk } from '../useDesk';

function pagesOf(phone: PretendPhone): Record<SettingsPage, [title: string, control: ReactNode]> {
  const { state } = phone;
  const forceStop = () => {
    phone.kill();
    phone.set({ accessibility: 'off', scheduledNotice: null });
  };
  return {
    overlay: [
      'Display over other apps',
      <Switch
        key="overlay"
        label="Allow display over other apps"
        on={state.overlay}
        onChange={(overlay) => phone.set({ overlay })}
      />,
    ],
    accessibility: [
      'Accessibility',
      <Switch
        key="accessibility"
        label="Use Touch Lock"
        detail={
          state.advancedProtection ? 'Restricted by Advanced Protection' : 'Accessibility service'
        }
        disabled={state.advancedProtection}
        on={state.accessibility !== 'off'}
        onChange={(on) => phone.set({ accessibility: on ? 'running' : 'off' })}
      />,
    ],
    notifications: [
      'Notifications',
      <Switch
        key="notifications"
        label="Allow notifications"
        on={state.notificationPermission === 'granted'}
        onChange={(on) => phone.set({ notificationPermission: on ? 'granted' : 'blocked' })}
      />,
    ],
    battery: [
      'Battery',
      <Switch
        key="battery"
        label="Unrestricted battery use"
        on={!state.batteryOptimised}
        onChange={(on) => phone.set({ batteryOptimised: !on })}
      />,
    ],
    appInfo: [
      'App info',
      <button key="appInfo" className="pill" onClick={forceStop}>
        Force stop
      </button>,
    ],
  };
}

/** Android's own settings: the page that the app asked for, or all of them together. */
export function Settings() {
  const desk = useDesk();
  const { phone, extras } = desk;
  const pages = pagesOf(phone);
  const [title, controls] = extras.settingsPage
    ? pages[extras.settingsPage]
    : ['Settings', Object.values(pages).map(([, control]) => control)];

  return (
    <div className="settings-page">
      <button className="up" aria-label="Navigate up" onClick={() => desk.navigate('back')}>
        <ArrowLeft size={24} />
      </button>
      <h2>{title}</h2>
      <p>
        <AppIcon app={packages.ours} size={48} /> {labelOf(packages.ours, phone.state)}
      </p>
      {controls}
    </div>
  );
}
