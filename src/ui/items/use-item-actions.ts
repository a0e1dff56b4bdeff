import { useLingui } from '@lingui/react/macro';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Lock from 'lucide-react-native/icons/lock';
import type { Node } from '../../model/node';
import { toolAt } from '../../model/tool';
import { useDevice } from '../api/use-device';
import { useSend } from '../api/use-send';
import { notify } from '../design';
import { usePlatform } from '../platform';
import { displayName } from '../words/names';

export type Item = Pick<Node, 'id' | 'name' | 'path'>;

export function useCopy() {
  const { t } = useLingui();
  const platform = usePlatform();
  return (text: string) =>
    void platform.copy(text).then(
      () => notify(t`Copied`),
      () => notify(t`The system did not allow copying.`),
    );
}

/** What can be done with any file or folder. An action is missing where the system has no such thing. */
export function useItemActions({ id: nodeId, name: rawName, path }: Item) {
  const { t } = useLingui();
  const copy = useCopy();
  const name = displayName(rawName);
  const device = useDevice();
  const send = useSend();
  const reveal = () => send((engine) => engine.device.reveal.mutate({ nodeId }));
  const quickLook = () => send((engine) => engine.device.quickLook.mutate({ nodeId }));
  const keep = () =>
    send(async (engine) => {
      await engine.keep.add.mutate({ nodeId });
      notify(t`“${name}” will always be kept. You can change that in Settings.`);
    });
  return {
    reveal:
      device.canReveal && !toolAt(path) ? { label: t`Reveal`, icon: FolderOpen, onPress: reveal } : undefined,
    quickLook:
      device.canQuickLook && !toolAt(path)
        ? { label: t`Quick Look`, icon: Eye, onPress: quickLook }
        : undefined,
    copyPath: { label: t`Copy path`, icon: Copy, onPress: () => copy(path) },
    keep: { label: t`Always keep`, icon: Lock, onPress: keep },
  };
}
