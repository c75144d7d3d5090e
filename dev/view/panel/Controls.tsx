import './controls.css';

import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Users from 'lucide-react-native/icons/users';
import Vibrate from 'lucide-react-native/icons/vibrate';
import ZapOff from 'lucide-react-native/icons/zap-off';

import { packages } from '../../model/packages';
import { useDesk } from '../useDesk';
import { Chip, Group } from './parts';
import { PhoneControls } from './PhoneControls';
import { TimeControls } from './TimeControls';
import { ToddlerControls } from './ToddlerControls';
import { TroubleControls } from './TroubleControls';

export function Controls() {
  const desk = useDesk();
  const { phone } = desk;
  const { state, calls } = phone;
  const ringing = state.call === 'ringing';

  const loadSampleFamily = () => {
    desk.run('loadSampleFamily');
    if (!phone.shielded) phone.apps.open(packages.ours);
  };

  return (
    <aside className="side controls" aria-label="Controls">
      <div className="card">
        <ToddlerControls />
        <TimeControls />
        <Group title="Make something happen">
          <Chip
            label={ringing ? 'Stop ringing' : 'Ring'}
            icon={PhoneIncoming}
            onClick={() => (ringing ? calls.hangUp() : calls.ring())}
          />
          <Chip label="Rotate" icon={RotateCcw} onClick={() => phone.rotate()} />
          <Chip label="Shake" icon={Vibrate} onClick={() => phone.shake()} />
          <Chip
            label={state.alarmSounding ? 'Stop alarm' : 'Sound alarm'}
            icon={AlarmClock}
            onClick={() => (state.alarmSounding ? calls.stopAlarm() : calls.soundAlarm())}
          />
          <Chip label="Kill the app" icon={ZapOff} onClick={() => phone.kill()} />
        </Group>
        <Group title="Revoke a permission">
          <Chip
            label="Overlay"
            icon={ShieldOff}
            disabled={!state.overlay}
            onClick={() => desk.whileAway(() => phone.set({ overlay: false }))}
          />
          <Chip
            label="Accessibility"
            icon={ShieldOff}
            disabled={state.accessibility === 'off'}
            onClick={() => desk.whileAway(() => phone.set({ accessibility: 'off' }))}
          />
        </Group>
        <PhoneControls />
        <TroubleControls />
      </div>
      <div className="group">
        <Chip label="Load a sample family" icon={Users} onClick={loadSampleFamily} />
        <Chip label="Start afresh" onClick={() => desk.resetPhone()} />
      </div>
    </aside>
  );
}
