import { useLingui } from '@lingui/react/macro';
import { keepPreviousData } from '@tanstack/react-query';
import Folder from 'lucide-react-native/icons/folder';
import { useRef, useState } from 'react';
import type { TextInput, TextInputKeyPressEvent } from 'react-native';
import { api, FROM_OUTSIDE, SHOWS_OWN_ERROR } from '../api/client';
import { useDevice } from '../api/use-device';
import {
  announce,
  Button,
  Card,
  Column,
  Icon,
  PathText,
  Pressable,
  TextField,
  useLayout,
  useTheme,
} from '../design';
import { useInlinePath } from '../words/use-inline-path';
import { useProblemText } from '../words/use-problem-text';

const NONE = -1;
const LONGEST_PATH = 4096;

export function useTypedPath() {
  const [text, setText] = useState('');
  const adding = api.locations.addTyped.useMutation({
    ...SHOWS_OWN_ERROR,
    onSuccess: (_, added) => setText((now) => (now === added.text ? '' : now)),
  });
  return {
    text,
    error: adding.variables?.text === text ? adding.error : null,
    isBusy: adding.isPending,
    setText,
    /** Adds what is typed, if anything is, and goes on unless that fails. */
    add: (next?: () => void) => (text.trim() ? adding.mutate({ text }, { onSuccess: next }) : next?.()),
  };
}

/** Takes a typed or pasted path. The arrow keys choose among the folders that complete it. */
export function PathField({ typed }: { typed: ReturnType<typeof useTypedPath> }) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { target, controlRadius } = useLayout();
  const { canPickFolder } = useDevice();
  const problemText = useProblemText();
  const inlinePath = useInlinePath();
  const field = useRef<TextInput>(null);
  const [marked, setMarked] = useState(NONE);
  const { text } = typed;
  const { data } = api.locations.complete.useQuery(
    { text },
    { ...FROM_OUTSIDE, placeholderData: keepPreviousData },
  );
  const completions = text && !typed.error ? (data ?? []).filter((path) => path !== text) : [];

  function type(next: string) {
    typed.setText(next);
    setMarked(NONE);
    field.current?.focus();
  }

  function onKeyPress(event: TextInputKeyPressEvent) {
    const step = { ArrowDown: 1, ArrowUp: -1 }[event.nativeEvent.key];
    if (!step) return;
    event.preventDefault();
    const next = Math.max(NONE, Math.min(completions.length - 1, marked + step));
    setMarked(next);
    if (next !== NONE) announce(inlinePath(completions[next]));
  }

  return (
    <Column gap={6}>
      <TextField
        ref={field}
        label={t`Folder path`}
        hint={t`Type or paste a path`}
        {...(text !== '' && { dir: 'ltr' })}
        maxLength={LONGEST_PATH}
        value={text}
        error={typed.error ? problemText(typed.error) : undefined}
        blurOnSubmit={false}
        onChangeText={type}
        onKeyPress={onKeyPress}
        onSubmitEditing={() => (marked in completions ? type(`${completions[marked]}/`) : typed.add())}
      >
        <Button
          label={canPickFolder ? t`Add` : t`Add location`}
          busy={typed.isBusy}
          onPress={() => (text.trim() ? typed.add() : type('~/'))}
        />
      </TextField>
      {completions.length > 0 && (
        <Card flush role="group" aria-label={t`Matching folders`} style={{ borderRadius: controlRadius }}>
          {completions.map((path, index) => (
            <Pressable
              key={path}
              label={inlinePath(path)}
              onPress={() => type(`${path}/`)}
              style={[
                {
                  flexDirection: 'row',
                  alignItems: 'center',
                  gap: 10,
                  minHeight: target,
                  paddingHorizontal: 10,
                },
                index === marked && { backgroundColor: colors.selected },
              ]}
            >
              <Icon icon={Folder} color="text3" />
              <PathText path={path} grow />
            </Pressable>
          ))}
        </Card>
      )}
    </Column>
  );
}
