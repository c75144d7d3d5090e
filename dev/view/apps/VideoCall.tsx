import './calls.css';

import { useDesk } from '../useDesk';
import { CallButton } from './CallButton';
import { Grandma } from './Grandma';

export function VideoCall() {
  const { phone } = useDesk();
  const { inVideoCall } = phone.state;
  return (
    <>
      <h2 className="app-title">{inVideoCall ? 'Connected to Grandma' : 'Call ended'}</h2>
      <div className="living-room">{inVideoCall && <Grandma />}</div>
      <CallButton
        label={inVideoCall ? 'Hang up' : 'Call again'}
        ends={inVideoCall}
        onClick={() => phone.set({ inVideoCall: !inVideoCall })}
      />
    </>
  );
}
