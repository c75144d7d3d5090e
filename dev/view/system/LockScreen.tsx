import { useState } from 'react';

import { packages } from '../../model/packages';
import { useDesk } from '../useDesk';
import { BigClock } from './BigClock';
import { Keypad } from './Keypad';

const pinLength = 4;

export function LockScreen() {
  const { phone } = useDesk();
  const [typed, setTyped] = useState(0);
  const onDigit = () => {
    setTyped((typed + 1) % pinLength);
    if (typed + 1 === pinLength) phone.power.enterPin();
  };
  return (
    <section className="window wallpaper" aria-label="Lock screen">
      <div className="spread">
        <BigClock />
        <p role="status">{typed === 0 ? 'Any four digits are the PIN' : '● '.repeat(typed)}</p>
        <Keypad onDigit={onDigit} />
        <button className="pill frosted" onClick={() => phone.apps.open(packages.emergency)}>
          Emergency
        </button>
      </div>
    </section>
  );
}
