import { useLingui } from '@lingui/react/macro';
import { MB } from '../../model/basics';
import { LARGE_THRESHOLD } from '../../model/settings';
import { useFormat } from '../language/use-format';
import { useSettings } from './use-settings';

const STEPS = [25, 50, 100, 250, 500, 1000, 2000].map((megabytes) => megabytes * MB);

/** The large-file threshold, as the props of a `Select` or a `SelectRow`. */
export function useThresholdChoice() {
  const { t } = useLingui();
  const format = useFormat();
  const [{ largeThresholdBytes: value }, update] = useSettings();
  const sizes = [...new Set([LARGE_THRESHOLD.min, ...STEPS, LARGE_THRESHOLD.max, value])].sort(
    (a, b) => a - b,
  );
  return {
    label: t`Large-file threshold`,
    value,
    options: sizes.map((bytes) => ({ value: bytes, label: format.size(bytes) })),
    onChange: (largeThresholdBytes: number) => update({ largeThresholdBytes }),
  };
}
