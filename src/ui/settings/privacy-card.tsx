import { useLingui } from '@lingui/react/macro';
import Activity from 'lucide-react-native/icons/activity';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Hash from 'lucide-react-native/icons/hash';
import Plug from 'lucide-react-native/icons/plug';
import { ENDPOINT_HOST } from '../../model/endpoint';
import { api } from '../api/client';
import { ListCard, ListRow, SwitchRow, useOpenSheet } from '../design';
import { PortSheet } from './port-sheet';
import { useSettings } from './use-settings';

export function PrivacyCard() {
  const { t } = useLingui();
  const [settings, update] = useSettings();
  const openSheet = useOpenSheet();
  const port = settings.endpointPort;
  const address = `${ENDPOINT_HOST}:${port}`;
  const { data: endpointState = 'off' } = api.settings.endpointState.useQuery();
  const endpointTexts = {
    off: t`Read-only, on this device only`,
    listening: t`Read-only, at ${address}`,
    port_taken: t`Not running: another program is using ${address}. Choose another port.`,
    failed: t`Not running: the system would not open ${address}. Choose another port.`,
  };
  return (
    <ListCard title={t`Privacy`} caption={t`Scans, history and reports stay on this device.`}>
      <SwitchRow
        icon={ChartNoAxesColumn}
        title={t`Analytics`}
        detail={t`Counts and totals, never paths`}
        checked={settings.analytics}
        onChange={(analytics) => update({ analytics })}
      />
      <SwitchRow
        icon={Activity}
        title={t`Diagnostics`}
        detail={t`Crash reports, never file names`}
        checked={settings.diagnostics}
        onChange={(diagnostics) => update({ diagnostics })}
      />
      <SwitchRow
        icon={Plug}
        title={t`Local endpoint`}
        detail={endpointTexts[endpointState]}
        checked={settings.endpointEnabled}
        onChange={(endpointEnabled) => update({ endpointEnabled })}
      />
      <ListRow
        icon={Hash}
        title={t`Port`}
        value={String(port)}
        onPress={() => openSheet(PortSheet, { port })}
      />
    </ListCard>
  );
}
