import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import Copy from 'lucide-react-native/icons/copy';
import Undo from 'lucide-react-native/icons/undo-2';
import type { Outputs } from '../api/client';
import { Column, Icon, IconButton, Row, Text } from '../design';
import { useCopy } from '../items/use-item-actions';
import { scaleSize } from '../language/size-units';
import { useFormat } from '../language/use-format';
import { ItemPath } from '../plan/item-path';
import { displayName } from '../words/names';
import { obstacleText } from '../words/obstacles';
import { useInlinePath } from '../words/use-inline-path';

const RESULTS = {
  removed: { icon: CircleCheck, name: msg`Removed` },
  skipped: { icon: CircleMinus, name: msg`Skipped` },
  failed: { icon: CircleX, name: msg`Failed` },
  restored: { icon: Undo, name: msg`Restored` },
};

interface OutcomeRowProps {
  outcome: Outputs['runs']['outcomes']['items'][number];
  /** Gives the receipt its unit. */
  plannedBytes: number;
}

export function OutcomeRow({ outcome, plannedBytes }: OutcomeRowProps) {
  const { t } = useLingui();
  const format = useFormat();
  const inlinePath = useInlinePath();
  const copy = useCopy();
  const { result = 'failed', error, program, sizeBytes, restoreCommand } = outcome;
  const path = outcome.putAt && inlinePath(outcome.putAt);
  // An item that would read as nothing in the receipt's unit keeps its own.
  const like = scaleSize(sizeBytes, plannedBytes).amount > 0 ? plannedBytes : sizeBytes;

  return (
    <Column gap={2} style={{ paddingVertical: 12 }}>
      <Row gap={12} align="flex-start">
        <ItemPath item={outcome} grow wraps />
        <Text tabular>{format.size(sizeBytes, like)}</Text>
      </Row>
      <Row gap={6}>
        <Icon icon={RESULTS[result].icon} size={14} color={result === 'removed' ? 'low' : 'text2'} />
        <Text variant="caption" color="text2">
          <Text weight={error ? 600 : 400} color={error ? 'text' : 'text2'}>
            {t(RESULTS[result].name)}
          </Text>
          {error && ` · ${t(obstacleText({ error, program }))}`}
        </Text>
      </Row>
      {path !== undefined && (
        <Text variant="caption" color="text2" selectable>
          {t`It could not return to its old place, and is now at ${path}`}
        </Text>
      )}
      {result === 'removed' && restoreCommand !== undefined && (
        <Row wrap style={{ columnGap: 6 }}>
          <Text variant="caption" color="text3">{t`To get it back:`}</Text>
          <Text variant="caption" weight={500} dir="ltr" selectable>
            {displayName(restoreCommand)}
          </Text>
          <IconButton
            icon={Copy}
            color="text3"
            label={t`Copy command`}
            onPress={() => copy(restoreCommand)}
            style={{ marginVertical: -8 }}
          />
        </Row>
      )}
    </Column>
  );
}
