import './handset.css';

import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Power from 'lucide-react-native/icons/power';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';

import type { VolumeKey } from '../../model/volumeKeys';
import { useDesk } from '../useDesk';
import { Screen } from './Screen';
import { SideKey } from './SideKey';

/** Space reserved around the screen in portrait, in dp. The width includes the side keys. */
const margins = { width: 120, height: 60 };

/** Not a static style: Chromium repaints an outlined element on every Lottie frame inside it. */
const hapticKeyframes = {
  outline: ['4px solid #6d50c680', '4px solid transparent'],
  outlineOffset: ['0', '14px'],
};

export function Handset() {
  const { phone, pace } = useDesk();
  const stageRef = useRef<HTMLElement>(null);
  const handsetRef = useRef<HTMLDivElement>(null);
  const [scale, setScale] = useState(1);

  const { size, heldSideways } = phone.state;
  const portraitWidth = size.width + margins.width;
  const portraitHeight = size.height + margins.height;

  useLayoutEffect(() => {
    const stage = stageRef.current;
    if (!stage) return;
    const [width, height] = heldSideways
      ? [portraitHeight, portraitWidth]
      : [portraitWidth, portraitHeight];
    const updateScale = () =>
      setScale(Math.min(1, stage.clientWidth / width, stage.clientHeight / height));
    const observer = new ResizeObserver(updateScale);
    observer.observe(stage);
    updateScale();
    return () => observer.disconnect();
  }, [portraitWidth, portraitHeight, heldSideways]);

  useEffect(
    () =>
      phone.hapticTicks.subscribe(() => {
        handsetRef.current?.animate(hapticKeyframes, 450);
      }),
    [phone],
  );

  const createVolumeHandler = (key: VolumeKey) => (down: boolean) => {
    pace.catchUp();
    if (down) phone.keys.down(key);
    else phone.keys.up(key);
  };

  return (
    <main className="stage" ref={stageRef} aria-label="Pretend phone">
      <div
        ref={handsetRef}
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
          <SideKey
            label="Volume up"
            keys="+="
            icon={Plus}
            onChange={createVolumeHandler('volumeUp')}
          />
          <SideKey
            label="Volume down"
            keys="-_"
            icon={Minus}
            onChange={createVolumeHandler('volumeDown')}
          />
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
