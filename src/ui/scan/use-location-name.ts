import { useLingui } from '@lingui/react/macro';
import { useDevice } from '../api/use-device';
import { displayName } from '../words/names';

export function useLocationName() {
  const { t } = useLingui();
  const { home } = useDevice();
  return (location: { path: string; displayName: string }) => {
    if (location.path === home) return t({ message: 'Home', context: 'folder' });
    return location.path === '/' ? t`Startup disk` : displayName(location.displayName);
  };
}
