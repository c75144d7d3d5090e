import X from 'lucide-react-native/icons/x';

import { useDesk } from '../useDesk';
import { AppIcon, labelOf } from './AppIcon';

export function Recents() {
  const { state, apps } = useDesk().phone;
  return (
    <section className="window wallpaper" aria-label="Recent apps">
      <ul className="recents">
        {[...state.recents].reverse().map((app) => (
          <li key={app}>
            <button className="grows" onClick={() => apps.open(app)}>
              <AppIcon app={app} size={48} /> {labelOf(app, state)}
            </button>
            <button aria-label={`Close ${labelOf(app, state)}`} onClick={() => apps.close(app)}>
              <X size={20} />
            </button>
          </li>
        ))}
        {state.recents.length === 0 && <li className="none">No recent apps</li>}
      </ul>
    </section>
  );
}
