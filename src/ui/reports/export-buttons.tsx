import { useLingui } from '@lingui/react/macro';
import Share from 'lucide-react-native/icons/share';
import type { StyleProp, ViewStyle } from 'react-native';
import { api } from '../api/client';
import { neededTier, usePaywall } from '../billing/use-paywall';
import { Button, notify } from '../design';
import { usePlatform } from '../platform';
import { useProblemText } from '../words/use-problem-text';

export function ExportButtons({ reportId: id, style }: { reportId: string; style?: StyleProp<ViewStyle> }) {
  const { t } = useLingui();
  const platform = usePlatform();
  const openPaywall = usePaywall();
  const problemText = useProblemText();
  const { mutate } = api.reports.export.useMutation({
    onSuccess: (file) => platform.saveExport(file),
    onError(error) {
      const tier = neededTier(error);
      if (tier) openPaywall({ tier, locked: 'export' });
      else notify(problemText(error));
    },
  });
  return (
    <>
      <Button
        icon={Share}
        style={style}
        label={t`Export JSON`}
        onPress={() => mutate({ id, format: 'json' })}
      />
      <Button
        icon={Share}
        style={style}
        label={t`Export CSV`}
        onPress={() => mutate({ id, format: 'csv' })}
      />
    </>
  );
}
