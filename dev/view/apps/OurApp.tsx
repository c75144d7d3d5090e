import type { SyntheticEvent } from 'react';

import { packages } from '../../model/packages';
import { AppIcon, labelOf } from '../system/AppIcon';
import { useDesk } from '../useDesk';

/** Forwards key events from the iframe to the page, unless a text field has the focus. */
function forwardKeyEvents({ currentTarget: { contentWindow } }: SyntheticEvent<HTMLIFrameElement>) {
  for (const type of ['keydown', 'keyup'] as const) {
    contentWindow?.addEventListener(type, (event) => {
      const isTyping = contentWindow.document.activeElement?.matches('input, textarea');
      if (!isTyping) dispatchEvent(new KeyboardEvent(type, event));
    });
  }
}

/** Hosts the app in an iframe. Unmounting the iframe terminates the app's JavaScript. */
export function OurApp() {
  const { app, phone } = useDesk();
  if (!app) return null;
  const label = labelOf(packages.ours, phone.state);
  const isForeground = phone.foreground === packages.ours;
  // `visibility` preserves the layout in the background, as a stopped activity does.
  return (
    <section
      key={app.id}
      className="our-app"
      aria-label={label}
      style={{ visibility: isForeground ? undefined : 'hidden' }}
    >
      <AppIcon app={packages.ours} size={120} />
      <p className="bundling-notice" aria-hidden>
        Building the app. The first start can take a minute.
      </p>
      <iframe title={label} src="/?app" onLoad={forwardKeyEvents} />
    </section>
  );
}
