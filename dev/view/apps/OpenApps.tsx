import './apps.css';

import type { ComponentType } from 'react';

import { packages } from '../../model/packages';
import { AppIcon, labelOf } from '../system/AppIcon';
import { Launcher } from '../system/Launcher';
import { Recents } from '../system/Recents';
import { useDesk } from '../useDesk';
import { Bubbles } from './Bubbles';
import { Camera } from './Camera';
import { Cartoons } from './Cartoons';
import { Chat } from './Chat';
import { Dialler } from './Dialler';
import { Alarm, PhoneCall } from './Interruptions';
import { OurApp } from './OurApp';
import { Settings } from './Settings';
import { Stories } from './Stories';
import { VideoCall } from './VideoCall';

const views: Partial<Record<string, [view: ComponentType, look: string]>> = {
  [packages.video]: [Cartoons, 'dark cartoons'],
  [packages.story]: [Stories, 'dark stories'],
  [packages.game]: [Bubbles, 'dark bubbles'],
  [packages.videoCall]: [VideoCall, 'dark'],
  [packages.camera]: [Camera, 'dark'],
  [packages.dialler]: [Dialler, 'dark calling'],
  [packages.emergency]: [Dialler, 'dark emergency'],
  [packages.call]: [PhoneCall, 'dark calling'],
  [packages.alarm]: [Alarm, 'wallpaper'],
  [packages.chat]: [Chat, 'chat'],
  [packages.settings]: [Settings, 'settings'],
};

/** An app at the back stays mounted, so that it comes back as it was left. */
export function OpenApps() {
  const { state, foreground } = useDesk().phone;
  const others = new Set([...state.recents, ...state.stack].sort());
  others.delete(packages.ours);

  return (
    <>
      <OurApp />
      {[...others].map((app) => {
        const [View, look = ''] = views[app] ?? [];
        return (
          <section
            key={app}
            className={`window ${look}`}
            aria-label={labelOf(app, state)}
            hidden={app !== foreground}
          >
            {View ? (
              <View />
            ) : (
              <div className="spread">
                <AppIcon app={app} size={96} />
              </div>
            )}
          </section>
        );
      })}
      {foreground === packages.launcher && (state.recentsOpen ? <Recents /> : <Launcher />)}
    </>
  );
}
