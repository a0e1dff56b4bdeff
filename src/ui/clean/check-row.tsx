import { useLingui } from '@lingui/react/macro';
import { type ReactNode, use } from 'react';
import type { Node } from '../../model/node';
import { Checkbox, NameText, PathText, type Press, Pressable, RADIUS, Row, Text, useLayout } from '../design';
import { useFormat } from '../language/use-format';
import { displayName } from '../words/names';
import { RISK_NAMES } from '../words/risks';
import { useInlinePath } from '../words/use-inline-path';
import { CardSlice } from './card-slice';
import { RowChecked, Summary } from './summary';

interface CheckRowProps {
  row: Pick<Node, 'path' | 'sizeBytes' | 'risk' | 'modifiedAt'> & { label: string };
  notes: readonly string[];
  picture?: ReactNode;
  menu: ReactNode;
  isLast: boolean;
  disabled: boolean;
  onCheck: (isChecked: boolean, press: Press) => void;
  onOpen: () => void;
}

type WithCheckboxProps = Pick<CheckRowProps, 'isLast' | 'disabled' | 'onCheck'> & {
  label: string;
  children: ReactNode;
};

function WithCheckbox({ isLast, onCheck, children, ...box }: WithCheckboxProps) {
  const { isWide, isTouch } = useLayout();
  const checked = use(RowChecked);
  return (
    <CardSlice isLast={isLast} isSelected={checked !== false}>
      <Row style={{ paddingStart: isTouch ? 2 : 8, paddingEnd: isWide ? 8 : 0 }}>
        <Checkbox {...box} checked={checked} onChange={onCheck} />
        {children}
      </Row>
    </CardSlice>
  );
}

/** A row of a card. The `RowChecked` around it tells whether it is in the plan. */
export function CheckRow({ row, notes, picture, menu, onOpen, ...box }: CheckRowProps) {
  const { t } = useLingui();
  const { isWide, isTouch } = useLayout();
  const format = useFormat();
  const inlinePath = useInlinePath();
  const name = displayName(row.label);
  const label = [
    name,
    format.size(row.sizeBytes),
    t(RISK_NAMES[row.risk]),
    inlinePath(row.path),
    format.ago(row.modifiedAt),
    ...notes,
  ].join(', ');

  return (
    <WithCheckbox label={label} {...box}>
      <Pressable
        label={t`${name}, details`}
        aria-haspopup="dialog"
        onPress={onOpen}
        style={{
          flex: 1,
          flexDirection: 'row',
          alignItems: 'center',
          gap: 10,
          minHeight: isTouch ? 44 : 39,
          paddingVertical: isTouch ? 10 : 6,
          // The focus ring needs room beside the text.
          paddingHorizontal: 4,
          marginHorizontal: isWide ? 0 : -4,
          borderRadius: RADIUS.tile,
        }}
      >
        {picture}
        <Summary
          title={
            <NameText
              name={row.label}
              numberOfLines={isWide ? 1 : 2}
              weight={500}
              style={isWide && { minWidth: '19%', maxWidth: '50%', flexShrink: 0, paddingEnd: 4 }}
            />
          }
          path={<PathText path={row.path} variant="caption" muted grow={isWide} />}
          facts={
            // Of one width, so that the paths before it line up from row to row.
            <Row justify="flex-end" style={isWide && { minWidth: 64, marginStart: 8 }}>
              <Text variant="caption" color="text2" tabular>
                {format.age(row.modifiedAt)}
              </Text>
            </Row>
          }
          notes={notes}
          risk={row.risk}
          bytes={row.sizeBytes}
        />
      </Pressable>
      {menu}
    </WithCheckbox>
  );
}
