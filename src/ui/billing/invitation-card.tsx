import { useLingui } from '@lingui/react/macro';
import Copy from 'lucide-react-native/icons/copy';
import type { Invitation } from '../../model/family';
import { Button, Card, Row, Text, useAnnouncement } from '../design';
import { useCopy } from '../items/use-item-actions';
import { useFormat } from '../language/use-format';

export function InvitationCard({ invitation: { code, expiresAt } }: { invitation: Invitation }) {
  const { t } = useLingui();
  const copy = useCopy();
  const date = useFormat().date(expiresAt);
  useAnnouncement(t`The invitation code is ready.`);
  return (
    <Card subtle gap={6}>
      <Text variant="caption" weight={500} color="text2">{t`Invitation code`}</Text>
      <Row wrap gap={8} justify="space-between">
        <Text variant="title" dir="ltr" tabular selectable>
          {code}
        </Text>
        <Button icon={Copy} label={t`Copy`} onPress={() => copy(code)} />
      </Row>
      <Text variant="caption" color="text3">
        {t`On the other device, open Family in Settings and enter it. It works once, until ${date}.`}
      </Text>
    </Card>
  );
}
