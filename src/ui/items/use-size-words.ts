import { useLingui } from '@lingui/react/macro';
import { MB } from '../../model/basics';
import type { DiskMap } from '../disk-map/use-disk-map';
import { useFormat } from '../language/use-format';
import { GAPS } from '../words/gaps';

/** The length is worth telling where it differs from the size by this share, and by at least 1 MB. */
const NOTABLE_SHARE = 0.1;

/** A node's size on disk, or why it has none, and its length where that is much more or less. */
export function useSizeWords({
  sizeBytes,
  lengthBytes,
  gap,
}: Pick<DiskMap['folder'], 'sizeBytes' | 'lengthBytes' | 'gap'>) {
  const { t } = useLingui();
  const format = useFormat();
  const instead = sizeBytes === 0 && gap && GAPS[gap].inPlaceOfSize;
  const length = format.size(lengthBytes);
  return {
    size: instead ? t(instead) : format.size(sizeBytes),
    length:
      Math.abs(lengthBytes - sizeBytes) > Math.max(MB, sizeBytes * NOTABLE_SHARE) &&
      t({
        message: `${length} in length`,
        comment: 'The size of the contents, as opposed to the space on disk',
      }),
  };
}
