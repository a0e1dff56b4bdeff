import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { api, PAGED } from '../api/client';
import {
  Button,
  Column,
  Divider,
  itemsOf,
  Note,
  Pending,
  RADIUS,
  Row,
  Text,
  useLayout,
  useTheme,
} from '../design';
import { roundedParts } from '../language/size-units';
import { useFormat } from '../language/use-format';
import { NextSteps } from './next-steps';
import { OutcomeRow } from './outcome-row';
import type { Run } from './use-run-words';

const PARTS = [
  ['freed', msg`Freed`],
  ['skipped', msg`Skipped`],
  ['failed', msg`Failed`],
  ['restored', msg`Restored`],
] as const;

export function Receipt({ run }: { run: Run }) {
  const { t } = useLingui();
  const { padding } = useLayout();
  const outcomes = api.runs.outcomes.useInfiniteQuery({ runId: run.id, limit: 50 }, PAGED);
  const lastToStay = itemsOf(outcomes)
    .filter(({ error }) => error)
    .at(-1);
  return (
    <Column style={{ paddingHorizontal: padding, paddingBottom: 4 }}>
      <Column gap={10}>
        <Balance receipt={run.receipt} />
        {run.freeSpaceChange !== undefined && (
          <MeasuredChange bytes={run.freeSpaceChange} freedBytes={run.freedBytes} />
        )}
      </Column>
      {!outcomes.data && <Pending query={outcomes} />}
      {run.receipt.restored.count > 0 && run.obstacles.length === 0 && (
        <>
          <NextSteps run={run} />
          <Divider />
        </>
      )}
      <Column role="list">
        {itemsOf(outcomes).map((outcome, index) => (
          <Column key={outcome.nodeId} role="listitem">
            {index > 0 && <Divider />}
            <OutcomeRow outcome={outcome} plannedBytes={run.receipt.planned.bytes} />
            {outcome === lastToStay && (
              <>
                <Divider />
                <NextSteps run={run} />
              </>
            )}
          </Column>
        ))}
      </Column>
      {outcomes.hasNextPage && (
        <Button
          kind="quiet"
          label={t`Show more`}
          busy={outcomes.isFetchingNextPage}
          onPress={() => void outcomes.fetchNextPage()}
        />
      )}
    </Column>
  );
}

/** Planned = freed + skipped + failed + restored, in the figures as they are shown too. */
function Balance({ receipt }: Pick<Run, 'receipt'>) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { isWide } = useLayout();
  const format = useFormat();
  const planned = receipt.planned.bytes;
  // An undone run has no use for the empty parts, and any other run none for "Restored".
  const parts = PARTS.filter(
    ([part]) =>
      receipt[part].count + receipt[part].bytes > 0 || (part !== 'restored' && !receipt.restored.count),
  );
  const sizes = [planned, ...roundedParts(parts.map(([part]) => receipt[part].bytes))];
  const labels = [t`Planned`, ...parts.map(([, label]) => t(label))];
  return (
    <Row
      wrap
      align="flex-start"
      justify="space-between"
      gap={6}
      style={{ padding: 12, borderRadius: RADIUS.card, backgroundColor: colors.subtle }}
    >
      {labels.map((label, index) => (
        <Row key={label} align="flex-start" gap={isWide ? 48 : 8}>
          {index > 0 && <Text color="text3">{index === 1 ? '=' : '+'}</Text>}
          <Column accessible>
            <Text weight={600} tabular>
              {format.size(sizes[index], planned)}
            </Text>
            <Text variant="caption" color="text3">
              {label}
            </Text>
          </Column>
        </Row>
      ))}
    </Row>
  );
}

function MeasuredChange({ bytes, freedBytes }: { bytes: number; freedBytes: number }) {
  const { t } = useLingui();
  const format = useFormat();
  const change = format.sizeChange(bytes, freedBytes || bytes);
  return (
    <Note icon={HardDrive}>
      {change === format.sizeChange(freedBytes)
        ? t`Measured change in free space: ${change}.`
        : t`Measured change in free space: ${change}. It differs because other programs use the disk too, and snapshots or open files can hold space for a while.`}
    </Note>
  );
}
