import { BigClock } from '../system/BigClock';
import { useDesk } from '../useDesk';
import { CallButton } from './CallButton';
import { Grandma } from './Grandma';

export function PhoneCall() {
  const { state, calls } = useDesk().phone;
  const ringing = state.call === 'ringing';
  return (
    <div className="spread">
      <h2>{ringing ? 'Grandma is calling' : 'Connected to Grandma'}</h2>
      <div className={ringing ? 'portrait ringing' : 'portrait'}>
        <Grandma />
      </div>
      <div className="call-buttons">
        <CallButton label={ringing ? 'Decline' : 'Hang up'} ends onClick={() => calls.hangUp()} />
        {ringing && <CallButton label="Answer" onClick={() => calls.answer()} />}
      </div>
    </div>
  );
}

export function Alarm() {
  const { calls } = useDesk().phone;
  return (
    <div className="spread">
      <BigClock />
      <button className="pill ringing" onClick={() => calls.stopAlarm()}>
        Stop the alarm
      </button>
    </div>
  );
}
