import { useLingui } from '@lingui/react/macro';
import { checkedOf } from '../design';
import { consequenceText } from '../words/consequences';
import { profileTitle } from '../words/profile-titles';
import { CheckHead } from './check-head';
import { Command } from './command';
import type { Line } from './use-lines';

interface CardHeadProps {
  line: Extract<Line, { type: 'card' }>;
  onToggle: () => void;
  onCheck: (isChecked: boolean) => void;
}

/** A profile's card, which states its consequence before it is opened. */
export function CardHead({ line: { card, isOpen, program }, ...actions }: CardHeadProps) {
  const { t } = useLingui();
  return (
    <CheckHead
      title={t(profileTitle(card))}
      note={t(consequenceText(card))}
      total={card}
      badge={program === undefined ? undefined : t`In use`}
      checked={checkedOf(card.plannedCount, card.removableCount)}
      disabled={card.removableCount === 0}
      isOpen={isOpen}
      {...actions}
    >
      {card.isReportOnly && (
        <Command label={t`Only its own tool can clean it safely.`} command={card.cleanCommand} />
      )}
    </CheckHead>
  );
}
