import { ProgressThrottle } from '../../../engine/progress-throttle';
import { advanced, NO_PROGRESS, type ScanProgress } from '../../../model/scan-progress';
import { countText, sizeText } from './amounts';

/** One line that is redrawn in place. There is none unless a person is watching. */
export function progressLine(output = process.stderr) {
  if (!output.isTTY) return undefined;
  let progress = NO_PROGRESS;
  const throttle = new ProgressThrottle();
  const draw = (text: string) => {
    output.cursorTo(0);
    output.write(text.slice(0, (output.columns || Infinity) - 1));
    output.clearLine(1);
  };
  return {
    show: (change: Partial<ScanProgress>) => {
      progress = advanced(progress, change);
      if (throttle.admits(Date.now())) draw(textOf(progress));
    },
    clear: () => draw(''),
  };
}

function textOf({
  stage,
  percent,
  duplicatesPercent,
  filesSized,
  filesTotal,
  isEstimate,
  bytesSized,
}: ScanProgress): string {
  if (stage === 'duplicates') return `Comparing files: ${duplicatesPercent}%`;
  const total = `${isEstimate ? 'about ' : ''}${countText(filesTotal, 'file')}`;
  return `Scanning: ${percent}% · ${countText(filesSized)} of ${total} · ${sizeText(bytesSized)}`;
}
