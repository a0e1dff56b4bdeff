import type { RawPath } from '../../../model/path';
import type { FileProblem } from '../../../model/problem';
import { problemAt } from '../entries';

/** react-native-fs rejects with Foundation's domain and number, or with a name of its own. */
const PROBLEMS: Record<string, FileProblem | undefined> = {
  ENOENT: 'missing',
  // A read gives this for any file that is there and will not open.
  EISDIR: 'permission',
  'NSCocoaErrorDomain:4': 'missing',
  'NSCocoaErrorDomain:255': 'busy',
  'NSCocoaErrorDomain:257': 'permission',
  'NSCocoaErrorDomain:258': 'name_too_long',
  'NSCocoaErrorDomain:260': 'missing',
  'NSCocoaErrorDomain:513': 'permission',
  'NSCocoaErrorDomain:514': 'name_too_long',
  'NSCocoaErrorDomain:516': 'exists',
  'NSCocoaErrorDomain:640': 'no_space',
  'NSCocoaErrorDomain:642': 'read_only',
};

export function failAt(path: RawPath) {
  return (error: { code?: string }): never => {
    throw problemAt(path, PROBLEMS[error.code ?? ''] ?? 'io_error', error);
  };
}
