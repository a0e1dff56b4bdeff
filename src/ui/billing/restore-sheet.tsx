import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { Code, Email } from '../../model/purchase';
import type { Language } from '../../model/settings';
import { api, SHOWS_OWN_ERROR } from '../api/client';
import { Button, Sheet, Text } from '../design';
import { CodeField, EmailField, useField } from './fields';
import { RequestFooter } from './request';
import { type Unlocking, useUnlock } from './use-unlock';

export function RestoreSheet(sheet: Unlocking) {
  const { t, i18n } = useLingui();
  const [hasCode, setHasCode] = useState(false);
  const send = api.billing.sendRestoreCode.useMutation({
    ...SHOWS_OWN_ERROR,
    onSuccess: () => setHasCode(true),
  });
  const restore = api.billing.restore.useMutation(useUnlock(sheet));
  const emailField = useField(Email, send, (email) =>
    send.mutate({ email, language: i18n.locale as Language }),
  );
  const codeField = useField(Code, restore, (code) => restore.mutate({ code }));
  const frame = { title: t`Restore purchase`, width: 440, onClose: sheet.onClose };

  if (!hasCode) {
    return (
      <Sheet
        {...frame}
        footer={
          <RequestFooter request={send} label={t`Send code`} onPress={emailField.submit}>
            <Button label={t`I have a code`} onPress={() => setHasCode(true)} />
          </RequestFooter>
        }
      >
        <Text color="text2">{t`Enter the address that you gave when you bought. A code will be sent to it.`}</Text>
        <EmailField field={emailField} />
      </Sheet>
    );
  }

  const email = send.isSuccess && send.variables.email;
  return (
    <Sheet
      {...frame}
      back={{ label: t`Back`, onPress: () => setHasCode(false) }}
      footer={
        <RequestFooter
          request={restore}
          label={t({ message: 'Restore', context: 'a purchase' })}
          onPress={codeField.submit}
        />
      }
    >
      <Text color="text2">
        {email
          ? t`If ${email} made a purchase, a code is on its way. It works once, within one hour.`
          : t`Enter the code from the e-mail. It works once, within one hour.`}
      </Text>
      <CodeField field={codeField} label={t`Restore code`} />
    </Sheet>
  );
}
