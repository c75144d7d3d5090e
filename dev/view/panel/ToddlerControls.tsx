import Baby from 'lucide-react-native/icons/baby';
import { useState } from 'react';

import type { ToddlerModel } from '../../inputModels/toddlers';
import { useDesk } from '../useDesk';
import { Chip, Group, Select } from './parts';

const modelLabels: Record<ToddlerModel, string> = {
  poker: 'Pokes the screen',
  masher: 'Slaps and sweeps',
  gripper: 'Grips and shakes',
  imitator: 'Copies your unlock',
};

export function ToddlerControls() {
  const { toddlerPlayback } = useDesk();
  const [model, setModel] = useState<ToddlerModel>('poker');
  const { isRunning } = toddlerPlayback;

  return (
    <Group title="A simulated toddler">
      <Select label="This one" options={modelLabels} value={model} onChange={setModel} />
      <Chip
        label={isRunning ? 'Stop the toddler' : 'Let the toddler loose'}
        icon={Baby}
        onClick={() => (isRunning ? toddlerPlayback.stop() : toddlerPlayback.start(model))}
      />
    </Group>
  );
}
