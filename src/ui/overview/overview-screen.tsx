import { api } from '../api/client';
import { Pending, Screen, Text } from '../design';
import { useFormat } from '../language/use-format';

export function OverviewScreen() {
  const format = useFormat();
  const current = api.overview.current.useQuery();
  return (
    <Screen>
      {current.isSuccess ? (
        <Text variant="display">{format.size(current.data?.snapshot.totalBytes ?? 0)}</Text>
      ) : (
        <Pending query={current} />
      )}
    </Screen>
  );
}
