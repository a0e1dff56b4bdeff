import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Clock from 'lucide-react-native/icons/clock';
import { FILE_KINDS, type FileKind } from '../../model/file-kind';
import { Select, useLayout } from '../design';
import { useThresholdChoice } from '../settings/use-threshold-choice';
import type { LargeFilter } from './use-large-files';

const KIND_NAMES: Record<FileKind, MessageDescriptor> = {
  video: msg`Videos`,
  picture: msg`Pictures`,
  audio: msg`Audio`,
  archive: msg`Archives`,
  disk_image: msg`Disk images and installers`,
  document: msg`Documents`,
  other: msg`Other kinds`,
};

export function LargeFileFilters({
  filter,
  onChange,
}: {
  filter: LargeFilter;
  onChange: (filter: LargeFilter) => void;
}) {
  const { t } = useLingui();
  const { isWide } = useLayout();
  const threshold = useThresholdChoice();
  return (
    <>
      <Select
        {...threshold}
        options={threshold.options.map(({ value, label: size }) => ({ value, label: t`${size}+` }))}
      />
      <Select
        label={t`Kind`}
        options={[
          { value: undefined, label: t`All kinds` },
          ...FILE_KINDS.map((value) => ({ value, label: t(KIND_NAMES[value]) })),
        ]}
        value={filter.kind}
        onChange={(kind) => onChange({ ...filter, kind })}
      />
      <Select
        label={t`Age`}
        icon={isWide ? Clock : undefined}
        options={[
          { value: undefined, label: t`Any age` },
          { value: 30, label: t`Untouched for 30+ days` },
          { value: 183, label: t`Untouched for 6+ months` },
          { value: 365, label: t`Untouched for 1+ year` },
          { value: 730, label: t`Untouched for 2+ years` },
        ]}
        value={filter.minAgeDays}
        onChange={(minAgeDays) => onChange({ ...filter, minAgeDays })}
      />
    </>
  );
}
