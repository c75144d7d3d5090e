import './launcher.css';

import Plus from 'lucide-react-native/icons/plus';

import { assetUri } from '../../assetUri';
import { packages } from '../../model/packages';
import { useDesk } from '../useDesk';
import { AppIcon } from './AppIcon';
import { BigClock } from './BigClock';
import { OurIcon } from './OurIcon';

export function Launcher() {
  const desk = useDesk();
  const { phone, extras } = desk;
  const open = (app: string) => {
    if (app === packages.settings) desk.set({ settingsPage: null });
    phone.apps.open(app);
  };
  return (
    <section className="window wallpaper" aria-label="Launcher">
      <div className="launcher">
        <BigClock />
        {extras.widgetAdded ? (
          <button className="widget" onClick={() => phone.quickStart(null)}>
            <img src={assetUri('icons/widget.png')} alt="" height={56} /> Place the ghost
          </button>
        ) : (
          <button className="widget vacant" onClick={() => desk.set({ widgetAdded: true })}>
            <Plus size={20} /> Add the widget
          </button>
        )}
        <div className="app-grid">
          <OurIcon />
          {phone.state.installed.map(({ packageName, label }) => (
            <button key={packageName} className="app-button" onClick={() => open(packageName)}>
              <AppIcon app={packageName} size={58} />
              <span>{label}</span>
            </button>
          ))}
        </div>
      </div>
    </section>
  );
}
