import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import { Icon, Pressable, RadioMark, Row, Text, useLayout, useTheme } from '../design';
import type { PressableProps } from '../design/pressable';
import { useFormat } from '../language/use-format';
import type { Offer } from './use-offers';

interface OfferCardProps extends Omit<PressableProps, 'label'> {
  offer: Offer;
  isChosen: boolean;
  /** It would not unlock what the user came for. */
  isTooLow: boolean;
}

export function OfferCard({ offer, isChosen, isTooLow, ...props }: OfferCardProps) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { isWide, cardRadius } = useLayout();
  const size = useFormat().size(offer.reclaimableBytes);
  const price = offer.isOwned ? undefined : offer.price;
  const terms = offer.isOwned
    ? t`Your tier`
    : offer.isUpgrade
      ? t({ message: 'to upgrade', context: 'after a price' })
      : t({ message: 'one-time', context: 'after a price' });
  const canBeChosen = !isTooLow && !offer.isOwned;
  const gain = offer.reclaimableBytes > 0 ? t`Could reclaim ${size} on this device` : undefined;
  const remark = isTooLow && !offer.isOwned ? t`Does not include what you chose` : gain;
  return (
    <Pressable
      {...props}
      role="radio"
      aria-checked={isChosen}
      disabled={!canBeChosen}
      label={[offer.tierName, price, terms, ...offer.features, remark].filter(Boolean).join(', ')}
      style={{
        flex: isWide ? 1 : undefined,
        gap: 8,
        padding: isChosen ? 15 : 16,
        borderWidth: isChosen ? 2 : 1,
        borderColor: isChosen ? colors.accent : colors.border,
        borderRadius: cardRadius,
        outlineOffset: 2,
      }}
    >
      <Row wrap gap={10} style={{ rowGap: 0, marginBottom: 2 }}>
        {canBeChosen && <RadioMark checked={isChosen} />}
        <Text variant="heading" style={{ flexGrow: 1 }}>
          {offer.tierName}
        </Text>
        <Row gap={6} align="baseline">
          {price !== undefined && <Text variant="heading">{price}</Text>}
          <Text variant="caption" color="text3">
            {terms}
          </Text>
        </Row>
      </Row>
      {offer.features.map((feature) => (
        <Row key={feature} gap={8}>
          <Icon icon={Check} />
          <Text color="text2">{feature}</Text>
        </Row>
      ))}
      {remark !== undefined && (
        <Text
          variant="caption"
          weight={600}
          color={canBeChosen ? 'text' : 'text3'}
          style={{ marginTop: 'auto' }}
        >
          {remark}
        </Text>
      )}
    </Pressable>
  );
}
