import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Flag from 'lucide-react-native/icons/flag';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { childColours, MAX_CHILD_NAME, type ChildDraft } from '../../rules/children';
import { Avatar } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import { NameField } from '../../ui/NameField';
import { PictureChoices } from '../../ui/PictureChoices';
import { SwitchRow } from '../../ui/Row';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { useDuration } from '../../ui/useDuration';

type ColourName = keyof typeof childColours;

const colourNames: Record<ColourName, MessageDescriptor> = {
  lavender: msg`Lavender`,
  mint: msg`Mint`,
  apricot: msg`Apricot`,
  sky: msg`Sky blue`,
  rose: msg`Pink`,
  lemon: msg`Lemon`,
};

const GOAL_MINUTE_OPTIONS = [5, 10, 15, 20, 30, 45, 60, 75, 90, 120, 150, 180, 240];
const DEFAULT_GOAL_MINUTES = 60;

export function ChildFields(props: { control: Control<ChildDraft>; unnamed: boolean }) {
  const { control, unnamed } = props;
  const { t } = useLingui();
  const formatDuration = useDuration();
  const name = useController({ control, name: 'name' });
  const colour = useController({ control, name: 'colour' }).field;
  const goal = useController({ control, name: 'dailyGoalMinutes' }).field;

  return (
    <>
      <View style={{ alignItems: 'center' }}>
        <Avatar name={name.field.value} colour={colour.value} size={96} />
      </View>
      <NameField
        field={name.field}
        fieldState={name.fieldState}
        longest={MAX_CHILD_NAME}
        autoCapitalize="words"
        selectTextOnFocus={unnamed}
      />
      <View style={{ gap: 4 }}>
        <Text variant="label">{t`Colour`}</Text>
        <PictureChoices
          label={t`Colour`}
          choices={(Object.keys(childColours) as ColourName[]).map((colourName) => ({
            value: childColours[colourName],
            label: t(colourNames[colourName]),
            picture: <View style={{ flex: 1, backgroundColor: childColours[colourName] }} />,
          }))}
          value={colour.value}
          onPress={colour.onChange}
        />
      </View>
      <Card rows>
        <SwitchRow
          icon={Flag}
          label={t`Daily goal`}
          value={goal.value !== null}
          onChange={(enabled) => goal.onChange(enabled ? DEFAULT_GOAL_MINUTES : null)}
        />
        {goal.value !== null && (
          <Stepper
            label={t`Daily goal`}
            stops={GOAL_MINUTE_OPTIONS}
            value={goal.value}
            format={formatDuration}
            onChange={goal.onChange}
          />
        )}
        <Text variant="caption" style={{ paddingBottom: 12 }}>
          {t`Only a guide: it never stops a hand-over. Calls and listening do not count.`}
        </Text>
      </Card>
    </>
  );
}
