import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Node } from '../../model/node';
import { Button, useOpenSheet } from '../design';
import { ContentsSheet } from '../items/contents-sheet';

export function ContentsLink({ folder }: { folder: Node }) {
  const { t } = useLingui();
  const openSheet = useOpenSheet();
  const count = folder.itemCount;
  return (
    <Button
      kind="link"
      chevron
      label={t`${plural(count, { one: 'See # file', other: 'See # files' })}`}
      onPress={() => openSheet(ContentsSheet, { folder })}
    />
  );
}
