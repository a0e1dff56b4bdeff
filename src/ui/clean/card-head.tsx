import { useLingui } from '@lingui/react/macro';
import { Badge, Checkbox, checkedOf, Chevron, Column, Pressable, Row, Text, useLayout } from '../design';
import { useFormat } from '../language/use-format';
import { consequenceText } from '../words/consequences';
import { itemsText, plannedText } from '../words/counts';
import { profileTitle } from '../words/profile-titles';
import { RISK_NAMES } from '../words/risks';
import { CardSlice } from './card-slice';
import { Command } from './command';
import { Summary } from './summary';
import type { Line } from './use-lines';

interface CardHeadProps {
  line: Extract<Line, { type: 'card' }>;
  onToggle: () => void;
  onCheck: (isChecked: boolean) => void;
}

/** A profile's card, which states its consequence before it is opened. */
export function CardHead({ line: { card, isOpen, program }, onToggle, onCheck }: CardHeadProps) {
  const { t } = useLingui();
  const { isWide, isTouch, target, cardRadius } = useLayout();
  const format = useFormat();
  const title = t(profileTitle(card));
  const items = t(itemsText(card.count));
  const consequence = t(consequenceText(card));
  const label = [title, items, format.size(card.bytes), t(RISK_NAMES[card.risk])].join(', ');
  const variant = isWide ? 'body' : 'caption';
  const inset = isTouch ? 2 : 8;
  return (
    <CardSlice isFirst isLast={!isOpen}>
      <Row>
        {/* It lies over the button, so that the whole head lights up as one. */}
        <Row style={{ position: 'absolute', start: inset, top: 0, bottom: 0, zIndex: 1 }}>
          <Checkbox
            label={label}
            checked={checkedOf(card.plannedCount, card.removableCount)}
            disabled={card.removableCount === 0}
            onChange={onCheck}
          />
        </Row>
        <Pressable
          label={`${label}. ${consequence}`}
          aria-expanded={isOpen}
          onPress={onToggle}
          style={{
            flex: 1,
            flexDirection: 'row',
            alignItems: 'center',
            minHeight: 60,
            paddingVertical: 10,
            paddingStart: target + inset + (isTouch ? 0 : 4),
            borderRadius: isOpen ? 0 : cardRadius,
          }}
        >
          <Summary
            isTotal
            title={<Text weight={600}>{title}</Text>}
            notes={[consequence]}
            risk={card.risk}
            bytes={card.bytes}
            facts={
              <>
                <Text variant={variant} color="text3">
                  {items}
                </Text>
                {card.plannedCount > 0 && (
                  <Text variant={variant} color="link" weight={500}>
                    {t(plannedText(card.plannedCount))}
                  </Text>
                )}
                {program !== undefined && <Badge label={t`In use`} />}
              </>
            }
          />
          <Row justify="center" style={[{ width: target }, isWide && { marginStart: 4, marginEnd: 8 }]}>
            <Chevron expanded={isOpen} />
          </Row>
        </Pressable>
      </Row>
      {card.isReportOnly && (
        <Column style={{ paddingHorizontal: 16, paddingBottom: 12 }}>
          <Command label={t`Only its own tool can clean it safely.`} command={card.cleanCommand} />
        </Column>
      )}
    </CardSlice>
  );
}
