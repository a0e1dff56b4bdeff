import { useLingui } from '@lingui/react/macro';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { Card, Chevron, Column, IconTile, Pressable, Row, Text, useLayout } from '../design';
import { useFormat } from '../language/use-format';
import { dotted, itemsText } from '../words/counts';
import { Receipt } from './receipt';
import { type Run, useRunWords } from './use-run-words';

interface RunCardProps {
  run: Run;
  isOpen: boolean;
  onToggle: () => void;
}

export function RunCard({ run, isOpen, onToggle }: RunCardProps) {
  const { t } = useLingui();
  const { gap, padding } = useLayout();
  const format = useFormat();
  const { headline, outcome } = useRunWords(run);
  const when = dotted(format.dateTime(run.startedAt), t(itemsText(run.receipt.planned.count)));
  const head = { paddingHorizontal: padding, paddingVertical: 14 };

  return (
    <Card flush style={{ marginBottom: gap }}>
      {run.finishedAt ? (
        <Pressable
          label={[when, headline, outcome].join(', ')}
          aria-expanded={isOpen}
          onPress={onToggle}
          style={[head, { gap: 2 }]}
        >
          <Row gap={8}>
            <Text variant="caption" color="text3" grow>
              {when}
            </Text>
            <Chevron expanded={isOpen} />
          </Row>
          <Text variant={isOpen ? 'figure' : 'heading'}>{headline}</Text>
          {!isOpen && (
            <Text variant="caption" color="text2">
              {outcome}
            </Text>
          )}
        </Pressable>
      ) : (
        <Row gap={12} style={head}>
          <IconTile icon={Hourglass} />
          <Column grow>
            <Text weight={600}>{when}</Text>
            <Text variant="caption" color="text2">
              {headline}
            </Text>
          </Column>
        </Row>
      )}
      {run.finishedAt && isOpen && <Receipt run={run} />}
    </Card>
  );
}
