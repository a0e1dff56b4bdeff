import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import * as v from 'valibot';
import { TextField } from '../design';

/** What is typed into a field. It is held against the engine's own schema from the first submit on. */
export function useField(
  schema: v.GenericSchema<string>,
  request: { isPending: boolean },
  onSubmit: (value: string) => void,
) {
  const [text, setText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const parsed = v.safeParse(schema, text);
  function submit() {
    setWasSubmitted(true);
    if (parsed.success && !request.isPending) onSubmit(parsed.output);
  }
  return {
    submit,
    isWrong: wasSubmitted && !parsed.success,
    input: {
      value: text,
      onChangeText: setText,
      onSubmitEditing: submit,
      autoFocus: true,
      blurOnSubmit: false,
    },
  };
}

type Field = ReturnType<typeof useField>;

export function EmailField({ field, hint }: { field: Field; hint?: string }) {
  const { t } = useLingui();
  return (
    <TextField
      {...field.input}
      label={t`E-mail address`}
      hint={hint}
      error={field.isWrong ? t`Enter a whole address, such as name@example.com.` : undefined}
      inputMode="email"
      autoComplete="email"
    />
  );
}

export function CodeField({ field, label }: { field: Field; label: string }) {
  const { t } = useLingui();
  return (
    <TextField
      {...field.input}
      label={label}
      error={field.isWrong ? t`A code has 12 letters and digits.` : undefined}
      autoCapitalize="characters"
      autoComplete="one-time-code"
    />
  );
}
