import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { InputProblem } from '../domain/inputs';
import { MAX_LENGTH } from '../domain/limits';
import { Field, type FieldProps } from './Field';

interface Props<Typed extends FieldValues, Clean> extends FieldProps {
  control: Control<Typed, unknown, Clean>;
  name: FieldPath<Typed>;
}

/** A field of a form that is checked by a schema from `domain/inputs`. */
export function FormField<Typed extends FieldValues, Clean>({
  control,
  name,
  ...rest
}: Props<Typed, Clean>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const problem = fieldState.error?.message as InputProblem | undefined;
  return (
    <Field
      {...rest}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={problem && t(`input.${problem}`, { max: MAX_LENGTH.name })}
    />
  );
}

export const EMAIL_KEYBOARD = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const NAME_KEYBOARD = {
  autoCapitalize: 'words',
  autoCorrect: false,
} as const;
