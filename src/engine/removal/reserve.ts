import { fileProblemOf } from '../../model/problem';
import type { Journals } from '../ports/journals';
import { Turns } from '../turns';

const PIECES = Array.from({ length: 8 }, (_, index) => `reserve-${index}`);
const PIECE_BYTES = 512 * 1024;
/** File systems that compress do so in blocks no larger than this. */
const BLOCK_BYTES = 128 * 1024;

/** Text that a compressing file system cannot shrink to nothing. */
function noise(): string {
  const words = Array.from({ length: BLOCK_BYTES / 8 }, () => Math.random().toString(36).slice(2, 10));
  return words.join('').repeat(PIECE_BYTES / BLOCK_BYTES);
}

/**
 * Space set aside for the day the disk is full, when a journal, a new folder and even a rename can fail.
 * It is given up a piece at a time, because other writers take whatever is freed.
 */
export class Reserve {
  private pieces: string[] = [];
  private spent = 0;
  private readonly turns = new Turns();

  constructor(private readonly journals: Journals) {}

  /** Takes as much of the reserve as there is room for. */
  async fill(): Promise<void> {
    await this.turns.take(() => this.addMissingPieces()).catch(fileProblemOf);
  }

  /** Repeats `write` with more room each time that it runs out of space. */
  async spendOn(write: () => Promise<void>): Promise<void> {
    const { spent } = this;
    try {
      await write();
    } catch (error) {
      if (fileProblemOf(error) !== 'no_space') throw error;
      // Writes that fail together share one piece.
      const hasRoom = await this.turns.take(async () => this.spent > spent || this.giveUpPiece());
      if (!hasRoom) throw error;
      await this.spendOn(write);
    }
  }

  private async giveUpPiece(): Promise<boolean> {
    const piece = this.pieces.pop();
    if (!piece) return false;
    await this.journals.remove(piece);
    this.spent++;
    return true;
  }

  private async addMissingPieces(): Promise<void> {
    const names = await this.journals.names();
    this.pieces = PIECES.filter((piece) => names.includes(piece));
    let text: string | undefined;
    for (const piece of PIECES.filter((name) => !names.includes(name))) {
      try {
        await this.journals.append(piece, (text ??= noise()));
      } catch (error) {
        await this.journals.remove(piece);
        throw error;
      }
      this.pieces.push(piece);
    }
  }
}
