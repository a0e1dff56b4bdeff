import { useLingui } from '@lingui/react/macro';
import type { PaidTier } from '../../model/entitlement';
import { Email, type Order } from '../../model/purchase';
import { api, problemOf } from '../api/client';
import { Button, Card, Column, Row, Sheet, Text } from '../design';
import { TIER_NAMES } from '../words/tiers';
import { EmailField, useField } from './fields';
import { RequestFooter } from './request';
import { usePriceText } from './use-price-text';
import { type Unlocking, useUnlock } from './use-unlock';

export function ConfirmSheet({ order, tier, ...sheet }: Unlocking & { order: Order; tier: PaidTier }) {
  const { t } = useLingui();
  const price = usePriceText()(order.price);
  const confirm = api.billing.confirm.useMutation(useUnlock(sheet));
  const field = useField(Email, confirm, (email) => confirm.mutate({ orderId: order.orderId, email }));
  const code = problemOf(confirm.error)?.code;
  const isClosed = code === 'declined' || code === 'order_expired';
  return (
    <Sheet
      title={t`Confirm purchase`}
      width={440}
      onClose={sheet.onClose}
      footer={
        isClosed ? (
          <RequestFooter request={confirm} label={t`Back`} onPress={sheet.onClose} />
        ) : (
          <RequestFooter request={confirm} label={t`Pay ${price}`} onPress={field.submit}>
            <Button label={t`Cancel`} disabled={confirm.isPending} onPress={sheet.onClose} />
          </RequestFooter>
        )
      }
    >
      <Card subtle>
        <Row gap={12}>
          <Column grow>
            <Text variant="heading">{t(TIER_NAMES[tier])}</Text>
            <Text variant="caption" color="text3">{t`One-time purchase`}</Text>
          </Column>
          <Text variant="title">{price}</Text>
        </Row>
      </Card>
      <EmailField field={field} hint={t`With this address you can restore the purchase on another device.`} />
    </Sheet>
  );
}
