import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import PanelTop from 'lucide-react-native/icons/panel-top';
import { useState } from 'react';
import { toast } from 'sonner-native';
import type { AddResult } from '../../ports/launcher';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { usePorts } from '../../ui/ports';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

const tile = {
  icon: PanelTop,
  label: msg`Add the tile`,
  detail: msg`Place the ghost from Quick Settings, without leaving the video.`,
  results: {
    added: msg`Tile added. Swipe down from the top to find it.`,
    alreadyAdded: msg`The tile is already in Quick Settings.`,
    asked: msg`Once you confirm, the tile appears in Quick Settings.`,
    declined: msg`The tile was not added.`,
  },
  steps: [
    msg`Swipe down twice from the top of the screen.`,
    msg`Tap the pencil, or Edit.`,
    msg`Drag the ghost up among the other tiles.`,
  ],
};

const widget: typeof tile = {
  icon: LayoutGrid,
  label: msg`Add the widget`,
  detail: msg`Place the ghost from your home screen.`,
  results: {
    added: msg`Widget added to your home screen.`,
    alreadyAdded: msg`The widget is already on your home screen.`,
    asked: msg`Once you confirm, the widget appears on your home screen.`,
    declined: msg`The widget was not added.`,
  },
  steps: [
    msg`Touch and hold an empty spot on your home screen.`,
    msg`Tap Widgets, and find Toddler Touch Lock.`,
    msg`Drag the ghost to where you want it.`,
  ],
};

export function OneTap() {
  const { t } = useLingui();
  const { launcher } = usePorts();
  return (
    <Section title={t`One tap from anywhere`}>
      <Card rows>
        <AddRow {...tile} onAdd={() => launcher.addTile()} />
        <AddRow {...widget} onAdd={() => launcher.addWidget()} />
      </Card>
    </Section>
  );
}

type AddRowProps = typeof tile & { onAdd: () => Promise<AddResult> };

function AddRow({ icon, label, detail, results, steps, onAdd }: AddRowProps) {
  const { t } = useLingui();
  const [setback, setSetback] = useState<string | null>(null);
  const close = () => setSetback(null);

  async function add() {
    const result = await onAdd();
    if (result === 'unsupported') setSetback(t`This phone does not let an app add it for you.`);
    // After a few refusals Android declines without asking, so the other way is shown too.
    else if (result === 'declined') setSetback(t(results.declined));
    else if (result === 'added') toast.success(t(results.added));
    else toast.info(t(results[result]));
  }

  return (
    <>
      <Row icon={icon} label={t(label)} detail={t(detail)} onPress={add} />
      {setback !== null && (
        <Sheet title={t(label)} onClose={close}>
          <Text colour="inkSoft">
            {setback} {t`You can add it yourself at any time:`}
          </Text>
          <Card rows>
            {steps.map((step, index) => (
              <Row
                key={step.id}
                leading={
                  <Text variant="figure" colour="action">
                    {index + 1}
                  </Text>
                }
                label={t(step)}
              />
            ))}
          </Card>
          <Button label={t`Got it`} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
