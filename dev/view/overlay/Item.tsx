import type { MouseEvent } from 'react';

import { assetUri } from '../../assetUri';
import type { Action, Control, SceneItem } from '../../engine/types';
import { Lottie } from '../Lottie';
import { Plate } from './Plate';
import { Ring } from './Ring';

interface Props {
  item: SceneItem;
  perform: (control: Control) => void;
}

export function Item({ item, perform }: Props) {
  // A fade or a ring starts again whenever the item differs from the one painted before.
  const painting = JSON.stringify(item);

  const actionButton = (action: Action | null) => {
    // The engine judges fingers. This is for a screen reader or a keyboard, whose clicks count 0.
    const onClick = ({ detail }: MouseEvent) => {
      if (action && detail === 0) perform(action.control);
    };
    return action && <button className="action" aria-label={action.label} onClick={onClick} />;
  };

  switch (item.kind) {
    case 'animation':
      return (
        <>
          <div
            role={item.label ? 'img' : undefined}
            aria-label={item.label ?? undefined}
            data-animation={item.name}
            style={{ opacity: item.opacity }}
          >
            <Lottie fileName={`${item.name}.json`} loop={item.loop} />
          </div>
          {actionButton(item.action)}
        </>
      );
    case 'text':
      return (
        <>
          <Plate item={item} />
          {actionButton(item.action)}
        </>
      );
    case 'picture':
      return (
        <img
          src={assetUri(`pictures/${item.name}.png`)}
          alt=""
          data-picture={item.name}
          draggable={false}
        />
      );
    case 'ring':
      return <Ring key={painting} item={item} />;
    case 'fill': {
      const style = {
        background: item.colour,
        borderRadius: item.cornerRadius,
        opacity: item.opacity,
        animationDuration: `${item.fadeMs}ms`,
        '--from': item.fromOpacity,
      };
      return <div key={painting} className="timed fill" style={style} />;
    }
  }
}
