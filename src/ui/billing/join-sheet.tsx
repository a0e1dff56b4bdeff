import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { MAX_SEAT_NAME_LENGTH } from '../../model/family';
import { Code } from '../../model/purchase';
import { api } from '../api/client';
import { Sheet, Text, TextField } from '../design';
import { CodeField, useField } from './fields';
import { RequestFooter } from './request';
import { type Unlocking, useUnlock } from './use-unlock';

export function JoinSheet(sheet: Unlocking) {
  const { t } = useLingui();
  const [name, setName] = useState('');
  const join = api.billing.join.useMutation(useUnlock(sheet));
  const field = useField(Code, join, (code) => join.mutate({ code, name }));
  return (
    <Sheet
      title={t`Join a family`}
      width={440}
      onClose={sheet.onClose}
      footer={<RequestFooter request={join} label={t`Join`} onPress={field.submit} />}
    >
      <Text color="text2">{t`Ask the buyer for an invitation code. They get one under Family in Settings.`}</Text>
      <CodeField field={field} label={t`Invitation code`} />
      <TextField
        label={t`Name of this device (optional)`}
        hint={t`The family sees this name, and nothing of your files.`}
        value={name}
        onChangeText={setName}
        onSubmitEditing={field.submit}
        maxLength={MAX_SEAT_NAME_LENGTH}
        autoCapitalize="sentences"
      />
    </Sheet>
  );
}
