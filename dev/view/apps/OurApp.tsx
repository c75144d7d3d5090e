import type { SyntheticEvent } from 'react';

import { packages } from '../../model/packages';
import { AppIcon, labelOf } from '../system/AppIcon';
import { useDesk } from '../useDesk';

/** The side keys' shortcuts also work while the app has the focus, unless one is typing in it. */
function passKeysOn({ currentTarget: { contentWindow } }: SyntheticEvent<HTMLIFrameElement>) {
  for (const type of ['keydown', 'keyup'] as const) {
    contentWindow?.addEventListener(type, (event) => {
      const typing = contentWindow.document.activeElement?.matches('input, textarea');
      if (!typing) dispatchEvent(new KeyboardEvent(type, event));
    });
  }
}

/** The real app. Removing its frame ends its JavaScript. */
export function OurApp() {
  const { app, phone } = useDesk();
  if (!app) return null;
  const label = labelOf(packages.ours, phone.state);
  const inFront = phone.foreground === packages.ours;
  // At the back it keeps its size, as an activity does, so its layout does not change.
  return (
    <section
      key={app.id}
      className="our-app"
      aria-label={label}
      style={{ visibility: inFront ? undefined : 'hidden' }}
    >
      <AppIcon app={packages.ours} size={120} />
      <iframe title={label} src="/?app" onLoad={passKeysOn} />
    </section>
  );
}
