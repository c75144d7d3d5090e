import { useLingui } from '@lingui/react/macro';
import type { ControllerFieldState, RefCallBack } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type { NameProblem } from '../rules/names';
import { TextField } from './TextField';

interface Props extends Pick<TextInputProps, 'autoCapitalize' | 'selectTextOnFocus'> {
  field: { value: string; onChange: (text: string) => void; onBlur: () => void; ref: RefCallBack };
  fieldState: ControllerFieldState;
  /** Only for the message: the input's own `maxLength` would count an emoji as several. */
  longest: number;
}

export function NameField({ field, fieldState: { error }, longest, ...input }: Props) {
  const { t } = useLingui();
  const { onChange, ...bound } = field;
  const problem =
    error?.message === ('tooLong' satisfies NameProblem)
      ? t`Use ${longest} characters or fewer.`
      : t`Type a name.`;
  return (
    <TextField
      label={t`Name`}
      error={error && problem}
      onChangeText={onChange}
      autoComplete="off"
      enterKeyHint="done"
      {...bound}
      {...input}
    />
  );
}
