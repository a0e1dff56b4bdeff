import { useLingui } from '@lingui/react/macro';
import type { Owner } from '../../model/app';
import type { Node } from '../../model/node';
import { Column, Sheet, Text } from '../design';
import { ItemCard } from '../plan/item-card';
import { APP_FILE_KINDS } from '../words/app-files';
import { riskReasonText } from '../words/risk-reasons';

/** One of an app's files: its exact path, what is in it, and what removing it costs. */
export function AppFileSheet({ file, onClose }: { file: Node & { owner: Owner }; onClose: () => void }) {
  const { t } = useLingui();
  const { name, loss } = APP_FILE_KINDS[file.owner.kind];
  return (
    <Sheet title={t(name)} onClose={onClose}>
      <ItemCard item={file} />
      <Column gap={2}>
        <Text color="text2">{t(riskReasonText(file))}</Text>
        <Text color="text2">{t(loss)}</Text>
      </Column>
    </Sheet>
  );
}
