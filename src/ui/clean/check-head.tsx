import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { Risk } from '../../model/risk';
import { Badge, Checkbox, type Checked, Chevron, Column, Pressable, Row, Text, useLayout } from '../design';
import { useFormat } from '../language/use-format';
import { itemsText, plannedText } from '../words/counts';
import { RISK_NAMES } from '../words/risks';
import { CardSlice } from './card-slice';
import { Summary } from './summary';

interface CheckHeadProps {
  title: string;
  note: string;
  total: { count: number; plannedCount: number; bytes: number; risk: Risk };
  badge?: string;
  checked: Checked;
  disabled: boolean;
  isOpen: boolean;
  onToggle: () => void;
  onCheck: (isChecked: boolean) => void;
  /** Shown under the head, whether or not the card is open. */
  children?: ReactNode;
}

/** The head of a card that opens to show its rows, with a checkbox that stands for them. */
export function CheckHead(props: CheckHeadProps) {
  const { title, note, total, badge, checked, disabled, isOpen, onToggle, onCheck, children } = props;
  const { t } = useLingui();
  const { isWide, isTouch, target, cardRadius } = useLayout();
  const format = useFormat();
  const items = t(itemsText(total.count));
  const label = [title, items, format.size(total.bytes), t(RISK_NAMES[total.risk])].join(', ');
  const variant = isWide ? 'body' : 'caption';
  const inset = isTouch ? 2 : 8;
  return (
    <CardSlice isFirst isLast={!isOpen}>
      <Row>
        {/* It lies over the button, so that the whole head lights up as one. */}
        <Row style={{ position: 'absolute', start: inset, top: 0, bottom: 0, zIndex: 1 }}>
          <Checkbox label={label} checked={checked} disabled={disabled} onChange={onCheck} />
        </Row>
        <Pressable
          label={`${label}. ${note}`}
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
            notes={note ? [note] : []}
            risk={total.risk}
            bytes={total.bytes}
            facts={
              <>
                <Text variant={variant} color="text3">
                  {items}
                </Text>
                {total.plannedCount > 0 && (
                  <Text variant={variant} color="link" weight={500}>
                    {t(plannedText(total.plannedCount))}
                  </Text>
                )}
                {badge !== undefined && <Badge label={badge} />}
              </>
            }
          />
          <Row justify="center" style={[{ width: target }, isWide && { marginStart: 4, marginEnd: 8 }]}>
            <Chevron expanded={isOpen} />
          </Row>
        </Pressable>
      </Row>
      {children ? <Column style={{ paddingHorizontal: 16, paddingBottom: 12 }}>{children}</Column> : null}
    </CardSlice>
  );
}
