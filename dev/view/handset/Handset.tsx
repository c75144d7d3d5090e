import './handset.css';

import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Power from 'lucide-react-native/icons/power';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';

import type { VolumeKey } from '../../model/volumeKeys';
import { useDesk } from '../useDesk';
import { Screen } from './Screen';
import { SideKey } from './SideKey';

/** Around the screen, in dp: the bezel on every side, and the keys along one. */
const margins = { plain: 60, withKeys: 120 };

export function Handset() {
  const { phone, pace } = useDesk();
  const stage = useRef<HTMLElement>(null);
  const body = useRef<HTMLDivElement>(null);
  const [scale, setScale] = useState(1);

  const { size, heldSideways } = phone.state;
  const across = size.width + margins.withKeys;
  const along = size.height + margins.plain;

  useLayoutEffect(() => {
    const room = stage.current;
    if (!room) return;
    const [width, height] = heldSideways ? [along, across] : [across, along];
    const fit = () => setScale(Math.min(1, room.clientWidth / width, room.clientHeight / height));
    const observer = new ResizeObserver(fit);
    observer.observe(room);
    fit();
    return () => observer.disconnect();
  }, [across, along, heldSideways]);

  useEffect(
    () =>
      phone.hapticTicks.subscribe(() => {
        body.current?.animate(
          { outlineColor: ['#6d50c680', 'transparent'], outlineOffset: ['0', '14px'] },
          450,
        );
      }),
    [phone],
  );

  const volume = (key: VolumeKey) => (down: boolean) => {
    pace.catchUp();
    if (down) phone.keys.down(key);
    else phone.keys.up(key);
  };

  return (
    <main className="stage" ref={stage} aria-label="Pretend phone">
      <div
        ref={body}
        className={heldSideways ? 'handset sideways' : 'handset'}
        style={scale < 1 ? { transform: `scale(${scale})` } : undefined}
      >
        <div
          className="glass"
          style={heldSideways ? { width: size.height, height: size.width } : size}
        >
          <Screen />
        </div>
        <div className="side-keys">
          <SideKey label="Volume up" keys="+=" icon={Plus} onChange={volume('volumeUp')} />
          <SideKey label="Volume down" keys="-_" icon={Minus} onChange={volume('volumeDown')} />
          <SideKey
            label="Power"
            keys="Pp"
            icon={Power}
            onChange={(down) => {
              if (down) phone.power.press();
            }}
          />
        </div>
      </div>
    </main>
  );
}
