import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import type { QueryValue } from '../../data/queries';
import type { UnlockGesture } from '../../ports/plan';
import { needsPremium } from '../../rules/limits';
import { unlockGestures } from '../../rules/settings';
import { Art } from '../../ui/art/Art';
import { gesturePictures } from '../../ui/art/gestures';
import { Card } from '../../ui/Card';
import { CheckRow } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useCompactLayout } from '../../ui/useCompactLayout';
import { useDeviceFacts } from '../../ui/useDeviceFacts';
import { NewGestureSheet } from './NewGestureSheet';
import { useChangeSettings } from './useChangeSettings';

const gestures = {
  double: { name: msg`Double-tap`, how: msg`Two quick taps on the ghost.` },
  triple: { name: msg`Triple-tap`, how: msg`Three quick taps on the ghost.` },
  hold: { name: msg`Hold`, how: msg`Hold until the ring fills, then let go.` },
  slide: { name: msg`Slide`, how: msg`Slide the ghost along its track.` },
  shake: { name: msg`Shake`, how: msg`Three firm shakes of the phone.` },
};

export function GestureChoice({ chosen, inForce, premium }: QueryValue<'settings'>) {
  const { t } = useLingui();
  const { isNarrow } = useCompactLayout();
  const changeSettings = useChangeSettings();
  const deviceFacts = useDeviceFacts().value;
  const [newGesture, setNewGesture] = useState<UnlockGesture | null>(null);

  async function selectGesture(unlockGesture: UnlockGesture) {
    const saved = await changeSettings({ unlockGesture });
    if (saved && unlockGesture !== chosen.unlockGesture) setNewGesture(unlockGesture);
  }

  function getDescription(gesture: UnlockGesture) {
    if (gesture === chosen.unlockGesture && gesture !== inForce.unlockGesture) {
      return t`Kept, but not applied. Double-tap unlocks for now.`;
    }
    if (gesture === 'shake' && deviceFacts?.hasAccelerometer === false) {
      return t`This phone cannot feel a shake, so double-tap unlocks instead.`;
    }
    return t(gestures[gesture].how);
  }

  return (
    <Section title={t`Unlock gesture`}>
      <Card rows role="radiogroup" aria-label={t`Unlock gesture`}>
        {unlockGestures.map((gesture) => (
          <CheckRow
            key={gesture}
            role="radio"
            leading={!isNarrow && <Art picture={gesturePictures[gesture]} width={52} />}
            label={t(gestures[gesture].name)}
            detail={getDescription(gesture)}
            premium={!premium.active && needsPremium.settings({ unlockGesture: gesture })}
            checked={gesture === chosen.unlockGesture}
            onPress={() => selectGesture(gesture)}
          />
        ))}
      </Card>
      <Text variant="caption">{t`Holding volume-down for 5 seconds always unlocks too.`}</Text>
      {newGesture && (
        <NewGestureSheet
          gesture={newGesture}
          how={getDescription(newGesture)}
          onClose={() => setNewGesture(null)}
        />
      )}
    </Section>
  );
}
