import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { Button, type Glyph, Icon, ListCard, ListRow, PathText, Row } from '../design';
import { useInlinePath } from '../words/use-inline-path';

const AT_A_TIME = 50;

interface PathRuleListProps {
  title?: string;
  caption: string;
  icon: Glyph;
  rules: readonly { id: string; path: string }[];
  undoLabel: string;
  onUndo: (id: string) => void;
}

/** Lasting choices about paths, each of which can be taken back. */
export function PathRuleList({ title, caption, icon, rules, undoLabel, onUndo }: PathRuleListProps) {
  const { t } = useLingui();
  const inlinePath = useInlinePath();
  const [shown, setShown] = useState(AT_A_TIME);
  if (rules.length === 0) return null;
  return (
    <ListCard title={title} caption={caption}>
      {rules.slice(0, shown).map(({ id, path }) => (
        <Row key={id} gap={12} style={{ paddingHorizontal: 16, paddingVertical: 6 }}>
          <Icon icon={icon} size={18} />
          <PathText path={path} grow wraps />
          <Button
            kind="link"
            label={undoLabel}
            spokenLabel={`${undoLabel}, ${inlinePath(path)}`}
            onPress={() => onUndo(id)}
            style={{ maxWidth: '45%' }}
          />
        </Row>
      ))}
      {rules.length > shown && <ListRow title={t`Show more`} onPress={() => setShown(shown + AT_A_TIME)} />}
    </ListCard>
  );
}
