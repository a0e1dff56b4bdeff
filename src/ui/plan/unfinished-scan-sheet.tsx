import { useLingui } from '@lingui/react/macro';
import { api } from '../api/client';
import { Button, Sheet, Text } from '../design';

interface UnfinishedScanSheetProps {
  snapshotId: string;
  hasFailed: boolean;
  onConfirmed: () => void;
  onClose: () => void;
}

export function UnfinishedScanSheet({
  snapshotId,
  hasFailed,
  onConfirmed,
  onClose,
}: UnfinishedScanSheetProps) {
  const { t } = useLingui();
  const confirm = api.plan.confirmScan.useMutation({ onSuccess: onConfirmed, onSettled: onClose });
  return (
    <Sheet
      title={hasFailed ? t`Plan from a failed scan?` : t`Plan from a stopped scan?`}
      onClose={onClose}
      footer={
        <>
          <Button label={t`Cancel`} onPress={onClose} />
          <Button
            kind="primary"
            label={t`Use this scan`}
            busy={confirm.isPending}
            onPress={() => confirm.mutate({ snapshotId })}
          />
        </>
      }
    >
      <Text color="text2">
        {t`This scan did not reach its end, so sizes may be too small and items may be missing. Only what it read in full can be removed.`}
      </Text>
    </Sheet>
  );
}
