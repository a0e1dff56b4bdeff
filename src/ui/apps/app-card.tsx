import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { sum } from '../../model/basics';
import { CheckHead } from '../clean/check-head';
import { Column } from '../design';
import { useFormat } from '../language/use-format';
import { usePlan } from '../plan/use-plan';
import { useRange } from '../plan/use-range';
import { dotted } from '../words/counts';
import { displayName } from '../words/names';
import { AppFileRow } from './app-file-row';
import { type AppFile, type AppGroup, canGo, inOrder, usualFiles } from './groups';

/** What only the Uninstaller knows of an app. */
export interface CardExtras {
  badge?: string;
  /** Shown under the head, open or not. */
  notice?: ReactNode;
  isLocked?: boolean;
}

interface AppCardProps extends CardExtras {
  group: AppGroup;
  isOpen: boolean;
  onOpen: (isOpen: boolean) => void;
  onCheck: (files: AppFile[], isChecked: boolean) => void;
}

export function AppCard({ group, badge, notice, isLocked = false, isOpen, onOpen, onCheck }: AppCardProps) {
  const { t } = useLingui();
  const format = useFormat();
  const plan = usePlan();
  const name = displayName(group.name);
  const files = inOrder(group);
  const rangeTo = useRange(files);
  const usual = usualFiles(group);
  const planned = files.filter(({ id }) => plan.has(id));
  const userData = files.filter(({ owner }) => owner.kind === 'user_data');
  const size = format.size(sum(userData, ({ sizeBytes }) => sizeBytes));
  const dataNote = usual.some((file) => userData.includes(file))
    ? t`Possible user data: look inside before you remove it`
    : t`Possible user data (${size}) goes only if you check it too`;

  function check(isChecked: boolean) {
    if (isChecked) onOpen(true);
    onCheck(isChecked ? usual : planned, isChecked);
  }

  return (
    <Column role="group" aria-label={name}>
      <CheckHead
        title={name}
        note={dotted(group.detail && displayName(group.detail), userData.length > 0 && dataNote)}
        total={{
          count: files.length,
          plannedCount: planned.length,
          bytes: group.sizeBytes,
          risk: group.risk,
        }}
        badge={badge}
        checked={planned.length > 0 && (usual.every((file) => planned.includes(file)) || 'mixed')}
        disabled={planned.length === 0 && (isLocked || usual.length === 0)}
        isOpen={isOpen}
        onToggle={() => onOpen(!isOpen)}
        onCheck={check}
      >
        {notice}
      </CheckHead>
      {isOpen &&
        files.map((file) => (
          <AppFileRow
            key={file.id}
            file={file}
            isLast={file === files.at(-1)}
            isPlanned={planned.includes(file)}
            isLocked={isLocked || !canGo(file)}
            onCheck={(isChecked, press) =>
              onCheck(
                rangeTo(file, press).filter((one) => !isChecked || canGo(one)),
                isChecked,
              )
            }
          />
        ))}
    </Column>
  );
}
