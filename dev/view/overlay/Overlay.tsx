import './overlay.css';

import { useDesk } from '../useDesk';
import { useFingers } from '../useFingers';
import { Item } from './Item';

/** Our one window. It covers just its frame, so touches outside that reach what lies beneath. */
export function Overlay() {
  const { phone } = useDesk();
  const fingers = useFingers();
  const { window } = phone.ours;
  if (!window) return null;
  const { frame, shield } = window;

  return (
    <div
      className="overlay"
      role="group"
      aria-label="Overlay"
      data-shield={shield}
      style={frame}
      {...fingers}
    >
      {phone.scene.map((item) => (
        <div
          key={item.id}
          data-item={item.id}
          style={{
            ...item.rect,
            left: item.rect.left - frame.left,
            top: item.rect.top - frame.top,
          }}
        >
          <Item item={item} perform={(control) => phone.engine.actionChosen(control)} />
        </div>
      ))}
    </div>
  );
}
