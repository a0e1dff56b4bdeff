import { FileSystem } from 'react-native-file-access';
import type { RawPath } from '../../../model/path';
import type { FileProblem } from '../../../model/problem';
import { problemAt } from '../entries';

/** Of a Java exception only the message reaches us. Android does not translate these. */
const SIGNS: [RegExp, FileProblem][] = [
  [/^Permission Denial|No root for/, 'sandbox'],
  [/\b(EACCES|EPERM) \(/, 'permission'],
  [/\bENOENT \(|Missing file for/, 'missing'],
  [/\bENOSPC \(/, 'no_space'],
  [/\b(EIO|ENOTCONN) \(|^No content provider/, 'io_error'],
];

const problemOf = ({ message }: Error) => SIGNS.find(([sign]) => sign.test(message))?.[1];

export function failAt(path: RawPath) {
  return (error: Error): never => {
    throw problemAt(path, problemOf(error) ?? 'io_error', error);
  };
}

/**
 * A query that fails looks like an empty folder or a missing document. Opening the document is the one call
 * that passes the cause on. A sound folder fails too, for being a folder, which is none of the known signs.
 */
export function hiddenProblem(uri: string): Promise<FileProblem | undefined> {
  return FileSystem.readFileChunk(uri, 0, 1, 'base64').then(() => undefined, problemOf);
}
