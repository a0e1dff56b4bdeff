import { useLingui } from '@lingui/react/macro';
import Folder from 'lucide-react-native/icons/folder';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import { toolAt } from '../../model/tool';
import { api, type Outputs } from '../api/client';
import { Button, IconButton, ListCard, ListRow, PathText, Pending, Row, Switch, Text } from '../design';
import { useGrant } from '../permissions/use-grant';
import { useTasks } from '../permissions/use-tasks';
import { useLocationName } from './use-location-name';

export function LocationList() {
  const { t } = useLingui();
  const locations = api.locations.list.useQuery();
  if (!locations.data) return <Pending query={locations} />;
  if (locations.data.length === 0) {
    return <Text color="text2">{t`Choose what to scan. Only the locations that you add are read.`}</Text>;
  }
  return (
    <ListCard title={t`Locations`}>
      {locations.data.map((location) => (
        <LocationRow key={location.id} location={location} />
      ))}
    </ListCard>
  );
}

function LocationRow({ location }: { location: Outputs['locations']['list'][number] }) {
  const { t } = useLingui();
  const { id, path, enabled, accessState } = location;
  const name = useLocationName()(location);
  const task = useTasks().tasks.find((candidate) => candidate.id === id);
  const grant = useGrant();
  const setEnabled = api.locations.setEnabled.useMutation();
  const remove = api.locations.remove.useMutation();
  return (
    <ListRow
      icon={toolAt(path) ? Wrench : accessState === 'granted' ? Folder : FolderLock}
      title={name}
      detail={
        <>
          {!toolAt(path) && <PathText path={path} variant="caption" muted />}
          {task && (
            <Row>
              <Button
                kind="link"
                label={t`Grant access`}
                busy={grant.isBusy}
                onPress={() => grant.ask(task)}
              />
            </Row>
          )}
        </>
      }
    >
      <Row style={{ marginEnd: -6 }}>
        <Switch
          label={t`Scan ${name}`}
          checked={enabled}
          onChange={(next) => setEnabled.mutate({ id, enabled: next })}
        />
        <IconButton icon={X} color="text3" label={t`Forget ${name}`} onPress={() => remove.mutate({ id })} />
      </Row>
    </ListRow>
  );
}
