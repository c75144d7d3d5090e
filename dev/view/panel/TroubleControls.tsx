import type { StoreAnswer } from '../../../src/ports/entitlementProvider';
import { packages, preinstalled } from '../../model/packages';
import type { PhoneState } from '../../model/state';
import { Switch } from '../Switch';
import { useDesk } from '../useDesk';
import { Select } from './parts';

/** The rarer ways in which a phone lets an app down. */
export function TroubleControls() {
  const desk = useDesk();
  const { phone, extras } = desk;
  const { state } = phone;
  const change = (values: Partial<PhoneState>) => desk.whileAway(() => phone.set(values));

  const fault = (label: string, key: 'diskFull' | 'refusesWindow' | 'ignoresPause') => (
    <Switch label={label} on={state[key]} onChange={(on) => phone.set({ [key]: on })} />
  );
  const uninstalled = (label: string, app: string) => {
    const restored = preinstalled.filter(({ packageName }) => packageName === app);
    const toggle = (gone: boolean) => {
      if (gone) desk.whileAway(() => phone.apps.uninstall(app));
      else change({ installed: [...restored, ...state.installed] });
    };
    return <Switch label={label} on={!phone.apps.isInstalled(app)} onChange={toggle} />;
  };
  const list = (status: StoreAnswer['status']) => {
    const active = { status: 'active', period: 'monthly', purchasedAt: phone.wallMs } as const;
    desk.whileAway(() => desk.set({ subscription: status === 'active' ? active : { status } }));
  };

  return (
    <details>
      <summary>More trouble, and the store</summary>
      <div className="group">
        <Switch
          label="Service on, but dead"
          on={state.accessibility === 'dead'}
          disabled={state.accessibility === 'off'}
          onChange={(dead) => change({ accessibility: dead ? 'dead' : 'running' })}
        />
        <Switch
          label="Advanced Protection"
          on={state.advancedProtection}
          onChange={(advancedProtection) => change({ advancedProtection, accessibility: 'off' })}
        />
        {fault('Storage is full', 'diskFull')}
        {fault('Android refuses the shield', 'refusesWindow')}
        {fault('The player ignores pause', 'ignoresPause')}
        {uninstalled('Cartoons is uninstalled', packages.video)}
        {uninstalled('No chat app', packages.chat)}
        <Switch
          label="Chat refuses sticker packs"
          on={extras.chatRefusesPacks}
          onChange={(chatRefusesPacks) => desk.set({ chatRefusesPacks })}
        />
        <Switch
          label="No store"
          on={!extras.storePresent}
          onChange={(absent) => desk.set({ storePresent: !absent })}
        />
        <Select
          label="Subscription"
          options={{ none: 'None', pending: 'Not yet paid', active: 'Paid' }}
          value={extras.subscription.status}
          onChange={list}
        />
      </div>
    </details>
  );
}
