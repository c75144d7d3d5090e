import { useState } from 'react';

import { Keypad } from '../system/Keypad';
import { useDesk } from '../useDesk';
import { CallButton } from './CallButton';

const longestNumber = 15;

/** Every number reaches Grandma. */
export function Dialler() {
  const { calls } = useDesk().phone;
  const [number, setNumber] = useState('');
  const call = () => {
    setNumber('');
    calls.dial();
  };
  return (
    <div className="spread">
      <h2>{number || 'Dial a pretend number'}</h2>
      <Keypad onDigit={(digit) => setNumber((number + digit).slice(-longestNumber))} />
      <CallButton label="Call" onClick={call} />
    </div>
  );
}
