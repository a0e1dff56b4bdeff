import { useLingui } from '@lingui/react/macro';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { api, FROM_OUTSIDE } from '../api/client';
import { Button, Column, notify, TaskCard, useLayout } from '../design';
import { useFormat } from '../language/use-format';
import { displayName } from '../words/names';
import { useInlinePath } from '../words/use-inline-path';

/** Items in the app trash that no run knows. They are never purged, so each is offered back. */
export function StrayTasks() {
  const { t } = useLingui();
  const { gap } = useLayout();
  const format = useFormat();
  const inlinePath = useInlinePath();
  const strays = api.runs.strays.useQuery(undefined, FROM_OUTSIDE).data ?? [];
  const putBack = api.runs.putStrayBack.useMutation({
    onSuccess: (result) => {
      const path = inlinePath(result.path);
      notify(t`Put back as ${path}`);
    },
  });

  return strays.map((stray) => {
    const [name, size] = [displayName(stray.name), format.size(stray.sizeBytes)];
    return (
      <Column key={stray.id} style={{ marginBottom: gap }}>
        <TaskCard
          icon={ArchiveRestore}
          title={name}
          message={t`${size} was left in the app trash by an earlier cleanup. Put it back, then keep it or remove it again.`}
        >
          <Button
            label={t`Put back`}
            spokenLabel={t`Put back ${name}`}
            busy={putBack.isPending}
            onPress={() => putBack.mutate({ id: stray.id })}
          />
        </TaskCard>
      </Column>
    );
  });
}
