import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import type { NextActivity } from '../../ports/plan';
import { activityPictures } from '../../ui/art/activities';
import { Art } from '../../ui/art/Art';
import { LiveRegion } from '../../ui/LiveRegion';
import { PictureChoices } from '../../ui/PictureChoices';
import { Text } from '../../ui/Text';

const names: Record<NextActivity, MessageDescriptor> = {
  bath: msg`Bath`,
  snack: msg`Snack`,
  park: msg({ message: 'Park', context: 'What follows screen time' }),
  book: msg({ message: 'Book', context: 'What follows screen time' }),
  bed: msg`Bed`,
  play: msg({ message: 'Play', context: 'What follows screen time' }),
};

const activities = Object.keys(names) as NextActivity[];

interface Props {
  value: NextActivity | null;
  onChange: (activity: NextActivity | null) => void;
}

export function WhatsNext({ value, onChange }: Props) {
  const { t } = useLingui();
  const activity = value && t(names[value]);
  return (
    <View style={{ gap: 4 }}>
      <LiveRegion>
        <Text variant="label">{activity ? t`What’s next: ${activity}` : t`What’s next?`}</Text>
        <Text variant="caption">
          {activity
            ? t`The ghost will hold it up as the next timer ends.`
            : t`If you like, pick a picture to end the timer with.`}
        </Text>
      </LiveRegion>
      <PictureChoices
        role="checkbox"
        label={t`What’s next?`}
        choices={activities.map((each) => ({
          value: each,
          label: t(names[each]),
          picture: <Art picture={activityPictures[each]} />,
        }))}
        value={value}
        onPress={(pressed) => onChange(pressed === value ? null : pressed)}
      />
    </View>
  );
}
