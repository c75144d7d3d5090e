import { useRef, useState, type MouseEvent } from 'react';

import { packages } from '../../model/packages';
import { useDesk } from '../useDesk';
import { AppIcon, labelOf } from './AppIcon';

const longPressMs = 500;

/** A long press, or a right click, opens the shortcuts that the engine has offered. */
export function OurIcon() {
  const { phone } = useDesk();
  const [menuOpen, setMenuOpen] = useState(false);
  const press = useRef({ long: false, cancel: (): void => undefined });

  const startPress = () => {
    const cancel = phone.timeline.after(longPressMs, () => {
      press.current.long = true;
      setMenuOpen(true);
    });
    press.current = { long: false, cancel };
  };
  const endPress = () => press.current.cancel();
  const onClick = ({ detail }: MouseEvent) => {
    if (detail === 0 || !press.current.long) phone.apps.open(packages.ours);
  };
  const start = (shortcutId: string) => {
    setMenuOpen(false);
    phone.quickStart(shortcutId);
  };

  return (
    <div className="our-icon">
      <button
        className="app-button"
        aria-haspopup="menu"
        onPointerDown={startPress}
        onPointerUp={endPress}
        onPointerLeave={endPress}
        onContextMenu={() => setMenuOpen(true)}
        onClick={onClick}
      >
        <AppIcon app={packages.ours} size={58} />
        <span>{labelOf(packages.ours, phone.state)}</span>
      </button>
      {menuOpen && (
        <>
          <button
            className="menu-scrim"
            aria-label="Close the shortcuts"
            onClick={() => setMenuOpen(false)}
          />
          <div className="shortcuts" role="menu" aria-label="Shortcuts">
            {phone.state.shortcuts.map(({ id, label }) => (
              <button key={id} role="menuitem" onClick={() => start(id)}>
                <AppIcon app={packages.ours} size={28} /> {label}
              </button>
            ))}
          </div>
        </>
      )}
    </div>
  );
}
