import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Layers from 'lucide-react-native/icons/layers';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import type { ButtonProps } from '../../ui/Button';
import { usePorts } from '../../ui/ports';
import type { AllPermissions } from '../../ui/usePermissions';
import { AccessibilitySheet } from './AccessibilitySheet';

export interface Ask {
  icon: LucideIcon;
  /** As Android names it. */
  name: string;
  why: string;
  granted: boolean;
  standing: string;
  button: ButtonProps;
}

/** The three permissions in the order they are asked for. Render `sheet` beside them. */
export function useAsks(status: AllPermissions, refresh: () => void) {
  const { t } = useLingui();
  const { permissions, notifier } = usePorts();
  const [disclosing, setDisclosing] = useState(false);
  const standing = (granted: boolean) => ({
    granted,
    standing: granted ? t`Allowed` : t`Not allowed yet`,
  });

  const overlay: Ask = {
    icon: Layers,
    name: t`Display over other apps`,
    why: t`Lets the ghost float above the video. Find Toddler Touch Lock in the list and switch it on.`,
    ...standing(status.overlay),
    button: { label: t`Open settings`, onPress: () => permissions.openSettings('overlay') },
  };

  const accessibility: Ask = {
    icon: ShieldCheck,
    name: t`Accessibility service`,
    why: t`Lets the ghost hold Back, Home and the notification panel. Switch on Toddler Touch Lock, and leave its shortcut off.`,
    ...standing(status.accessibility === 'running'),
    ...(status.accessibility === 'dead' && { standing: t`On, but not running` }),
    button: { label: t`Open settings`, onPress: () => setDisclosing(true) },
  };

  const notifications: Ask = {
    icon: Bell,
    name: t`Notifications`,
    why: t`Optional. One quiet note on Sunday evening, and a warning if a lock ever stops by itself.`,
    ...standing(status.notifications === 'granted'),
    button:
      status.notifications === 'askable'
        ? {
            label: t`Allow notifications`,
            onPress: () => notifier.requestPermission().then(refresh),
          }
        : { label: t`Open settings`, onPress: () => permissions.openSettings('notifications') },
  };

  const close = () => setDisclosing(false);
  return {
    asks: [overlay, accessibility, notifications] as const,
    sheet: disclosing && <AccessibilitySheet status={status} onAgreed={close} onClose={close} />,
  };
}
