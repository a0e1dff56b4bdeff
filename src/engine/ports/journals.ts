/**
 * Text files that only grow, in a folder of their own within the data folder.
 * A failure rejects with a `Problem` whose code is a `FileProblem`.
 */
export interface Journals {
  names(): Promise<string[]>;
  read(name: string): Promise<string>;
  /** Makes the file if need be, and resolves once the text would outlast a power cut. The text is ASCII. */
  append(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
}
