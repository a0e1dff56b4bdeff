import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Wrench from 'lucide-react-native/icons/wrench';
import { api, FROM_OUTSIDE, type Outputs } from '../api/client';
import { Button, TaskCard, TaskLink } from '../design';
import { useScan } from '../scan/use-scan';

type Silence = Outputs['tools']['silent'][number]['silence'];

const SILENCES: Record<Silence, (tool: string) => MessageDescriptor> = {
  stopped: (tool) => msg`${tool} is not running, or not installed`,
  denied: (tool) => msg`Your account is not allowed to use ${tool}`,
  slow: (tool) => msg`${tool} had not answered when the scan ended`,
  failed: (tool) => msg`${tool} could not list its data`,
};

/** A line for each added tool that told the scan nothing. */
export function SilentTools() {
  const { t } = useLingui();
  const { isRunning } = useScan();
  const askAgain = api.tools.askAgain.useMutation();
  return api.tools.silent.useQuery().data?.map(({ tool, silence }) => (
    <TaskCard
      key={tool}
      icon={Wrench}
      title={t(SILENCES[silence](tool))}
      message={t`Its items are left out of this scan.`}
    >
      <Button label={t`Try again`} busy={isRunning} onPress={() => askAgain.mutate({ tool })} />
    </TaskCard>
  ));
}

/** Offers the tools that are on this machine and are not locations. They are not asked before that. */
export function UnaddedTools() {
  const { t } = useLingui();
  const { setUp } = useScan();
  const places = api.locations.places.useQuery(undefined, FROM_OUTSIDE).data ?? [];
  return places
    .filter(({ kind }) => kind === 'tool')
    .map(({ name: tool }) => (
      <TaskLink
        key={tool}
        icon={Wrench}
        title={t`${tool} is not among your locations`}
        message={t`Add it to review its data item by item.`}
        onPress={setUp}
      />
    ));
}
