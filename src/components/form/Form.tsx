import { characterCount } from '@contract/limits';
import type { ReactElement } from 'react';
import {
  useController,
  useFormState,
  type Control,
  type FieldValues,
  type Path,
  type UseControllerProps,
  type UseFormReturn,
} from 'react-hook-form';

import { asFailure } from '@/api/failure';
import { useStrings } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';

import { Note } from '../Tag';
import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues> extends Omit<TextFieldProps, 'value' | 'error'> {
  control: Control<Values>;
  name: Path<Values>;
  /** What to say when the field is blank. */
  required?: string;
  rules?: UseControllerProps<Values>['rules'];
}

/** A `TextField` in a react-hook-form, which also enforces `required` and `limit`. */
export function FormTextField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { control, name, required, rules, ...rest } = props;
  const t = useStrings(commonStrings);
  const own = rules?.validate;
  const validate = {
    filled: (text?: string) => !required || !!text?.trim() || required,
    fits: (text?: string) =>
      characterCount(text?.trim() ?? '') <= (rest.limit ?? Infinity) || t('field.tooLong', { max: rest.limit }),
    ...(typeof own === 'function' ? { own } : own),
  };
  const { field, fieldState } = useController({ control, name, rules: { ...rules, validate } });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

/**
 * Puts a failure's `details` on the fields of those names, and anything else in `FormError`.
 * `renamed` maps the server's name for a field to the form's, where they differ.
 */
export function showFailure<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setError' | 'getValues'>,
  error: unknown,
  renamed: Record<string, Path<Values>> = {},
): void {
  const failure = asFailure(error);
  const details = Object.entries(failure.details);
  const unplaced = details.length ? [] : [failure.message];
  let shouldFocus = true;
  for (const [key, message] of details) {
    const name = renamed[key] ?? key;
    if (name in form.getValues()) {
      form.setError(name as Path<Values>, { message }, { shouldFocus });
      shouldFocus = false;
    } else unplaced.push(message);
  }
  if (unplaced.length) form.setError('root', { message: unplaced.join(' ') });
}

export function FormError<Values extends FieldValues>({ control }: { control: Control<Values> }): ReactElement | null {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Note tone="danger" icon="alert-circle" label={message} /> : null;
}
