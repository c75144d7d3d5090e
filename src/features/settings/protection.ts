import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { DeviceFacts } from '../../ports/device';

/** Android 14 first lets a service take touches before the system's own gestures see them. */
const TOUCH_CAPTURE_API = 34;

/** `undone` may get past the shield, and is then reversed. */
export type Reach = 'blocked' | 'undone' | 'never';

interface Protection extends Record<'back' | 'home' | 'shade', Reach> {
  summary: MessageDescriptor;
}

const complete = { back: 'blocked', home: 'blocked', shade: 'blocked' } as const;

/** What Android lets the lock do on this phone, as it is set up now. */
export function protectionOn(facts: DeviceFacts, screenReaderOn: boolean): Protection {
  if (screenReaderOn) {
    return {
      back: 'never',
      home: 'undone',
      shade: 'undone',
      summary: msg`A screen reader is on, so protection is reduced: its own gestures keep working. Unlock with the ghost’s Unlock action.`,
    };
  }
  if (facts.apiLevel >= TOUCH_CAPTURE_API) {
    return { ...complete, summary: msg`The ghost can catch every touch, edge swipes included.` };
  }
  if (!facts.gestureNavigation) {
    return {
      ...complete,
      summary: msg`The lock lies over the navigation buttons. Keep using buttons: before Android 14, a swipe for Home cannot be blocked.`,
    };
  }
  return {
    ...complete,
    home: 'undone',
    summary: msg`Before Android 14, a swipe for Home can get through. The ghost then brings the video back, and games may pause. 3-button navigation, in Android’s settings, closes the gap.`,
  };
}
