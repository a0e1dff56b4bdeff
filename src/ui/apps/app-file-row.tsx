import { useLingui } from '@lingui/react/macro';
import { CheckRow } from '../clean/check-row';
import { RowChecked } from '../clean/summary';
import { type Press, useOpenSheet } from '../design';
import { ItemMenu } from '../items/item-menu';
import { APP_FILE_KINDS, EVIDENCE } from '../words/app-files';
import { dotted, filesText } from '../words/counts';
import { riskReasonText } from '../words/risk-reasons';
import { useInlinePath } from '../words/use-inline-path';
import { useRefusalText } from '../words/use-refusal-text';
import { AppFileSheet } from './app-file-sheet';
import type { AppFile } from './groups';

interface AppFileRowProps {
  file: AppFile;
  isLast: boolean;
  isPlanned: boolean;
  isLocked: boolean;
  onCheck: (isChecked: boolean, press: Press) => void;
}

export function AppFileRow({ file, isLast, isPlanned, isLocked, onCheck }: AppFileRowProps) {
  const { t } = useLingui();
  const openSheet = useOpenSheet();
  const inlinePath = useInlinePath();
  const refusalText = useRefusalText();
  const {
    owner: { kind, evidence },
    refusal,
  } = file;
  const app = file.sharedWith && inlinePath(file.sharedWith);
  const notes = [
    dotted(kind !== 'app' && t(EVIDENCE[evidence]), file.isDir && t(filesText(file.itemCount))),
    app && t`It stays, because ${app} may use it too.`,
    refusal ? refusalText(refusal) : file.risk === 'high' && t(riskReasonText(file)),
  ].flatMap((note) => note || []);

  return (
    <RowChecked value={isPlanned}>
      <CheckRow
        row={{ ...file, label: t(APP_FILE_KINDS[kind].name) }}
        notes={notes}
        isLast={isLast}
        disabled={isLocked && !isPlanned}
        onCheck={onCheck}
        onOpen={() => openSheet(AppFileSheet, { file })}
        menu={<ItemMenu node={file} />}
      />
    </RowChecked>
  );
}
