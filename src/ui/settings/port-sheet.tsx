import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import * as v from 'valibot';
import { Settings } from '../../model/settings';
import { api } from '../api/client';
import { Button, Sheet, TextField } from '../design';
import { typedWholeNumber } from '../language/typed-number';
import { useProblemText } from '../words/use-problem-text';

export function PortSheet({ port, onClose }: { port: number; onClose: () => void }) {
  const { t } = useLingui();
  const problemText = useProblemText();
  const [text, setText] = useState(String(port));
  const [error, setError] = useState<string>();
  const update = api.settings.update.useMutation({
    onSuccess: onClose,
    onError: (failure) => setError(problemText(failure)),
  });

  function save() {
    const endpointPort = typedWholeNumber(text);
    if (v.is(Settings.entries.endpointPort, endpointPort)) update.mutate({ endpointPort });
    else setError(t`Enter a whole number from 1024 to 65535.`);
  }

  return (
    <Sheet
      title={t`Local endpoint`}
      width={400}
      onClose={onClose}
      footer={<Button kind="primary" label={t`Save`} busy={update.isPending} onPress={save} />}
    >
      <TextField
        label={t`Port`}
        hint={t`Tools on this device reach the endpoint at 127.0.0.1 on this port.`}
        error={error}
        value={text}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        onChangeText={(next) => {
          setText(next);
          setError(undefined);
        }}
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
