import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import AppWindow from 'lucide-react-native/icons/app-window';
import Folder from 'lucide-react-native/icons/folder';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import House from 'lucide-react-native/icons/house';
import Wrench from 'lucide-react-native/icons/wrench';
import { api, FROM_OUTSIDE, type Outputs } from '../api/client';
import { ListCard } from '../design';
import { displayName } from '../words/names';
import { SuggestionRow } from './suggestion-row';

type Place = Outputs['locations']['places'][number];

const KINDS = {
  home: { icon: House, name: msg({ message: 'Home', context: 'folder' }) },
  startup_disk: { icon: HardDrive, name: msg`Startup disk` },
  applications: { icon: AppWindow, name: msg`Applications` },
  volume: { icon: HardDrive, name: undefined },
  folder: { icon: Folder, name: undefined },
  tool: { icon: Wrench, name: undefined },
} satisfies Record<Place['kind'], unknown>;

export function SuggestedPlaces() {
  const { t } = useLingui();
  const places = api.locations.places.useQuery(undefined, FROM_OUTSIDE).data ?? [];
  if (places.length === 0) return null;
  return (
    <ListCard title={t`Suggested`}>
      {places.map((place) => (
        <PlaceRow key={place.id} place={place} />
      ))}
    </ListCard>
  );
}

function PlaceRow({ place }: { place: Place }) {
  const { t } = useLingui();
  const add = api.locations.addPlace.useMutation();
  const { icon, name } = KINDS[place.kind];
  return (
    <SuggestionRow
      icon={icon}
      name={name ? t(name) : displayName(place.name)}
      path={place.kind === 'tool' ? undefined : place.path}
      isBusy={add.isPending}
      onAdd={() => add.mutate({ id: place.id })}
    />
  );
}
