import './shade.css';

import Ghost from 'lucide-react-native/icons/ghost';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';

import { packages } from '../../model/packages';
import type { Notification } from '../../model/state';
import { useDesk } from '../useDesk';
import { useNow } from '../useNow';
import { useSwipe } from '../useSwipe';
import { AppIcon } from './AppIcon';

export function Shade() {
  const desk = useDesk();
  const { phone, extras } = desk;
  const now = useNow();
  const push = useSwipe('up', () => phone.set({ shadeOpen: false }));

  const open = ({ kind }: Notification) => {
    phone.notifications.dismiss(kind);
    phone.apps.open(packages.ours);
    if (kind === 'weekly') desk.openWeeklyNotice();
  };

  return (
    <section className="shade" aria-label="Shade">
      <div className="shade-panel">
        <p>{now.toFormat('cccc d LLLL')}</p>
        <div className="tiles">
          {extras.tileAdded ? (
            <button
              className="ours"
              disabled={phone.state.keyguardLocked}
              onClick={() => phone.quickStart(null)}
            >
              <Ghost size={22} /> Place the ghost
            </button>
          ) : (
            <button className="vacant" onClick={() => desk.set({ tileAdded: true })}>
              <Plus size={20} /> Add the tile
            </button>
          )}
          <button onClick={() => phone.apps.open(packages.settings)}>
            <Settings size={20} /> Settings
          </button>
        </div>
        {phone.state.notifications.map((notification) => (
          <button
            key={notification.kind}
            className="notification"
            onClick={() => open(notification)}
          >
            <AppIcon app={packages.ours} size={36} />
            <span>
              <b>{notification.title}</b> {notification.text}
            </span>
          </button>
        ))}
        {phone.state.notifications.length === 0 && <p className="quiet">No notifications</p>}
      </div>
      <button className="grows" aria-label="Close the shade" {...push} />
    </section>
  );
}
