import { useLingui } from '@lingui/react/macro';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { api } from '../api/client';
import { Button } from '../design';

export function StopButton({ large }: { large?: boolean }) {
  const { t } = useLingui();
  const stop = api.scan.stop.useMutation();
  return (
    <Button
      icon={CircleStop}
      label={t`Stop`}
      large={large}
      busy={stop.isPending}
      onPress={() => stop.mutate()}
    />
  );
}
