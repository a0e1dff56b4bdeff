/** A buffer that a system call fills with C structures. */
export class Reply {
  readonly bytes: Uint8Array;
  private readonly view: DataView;

  constructor(size: number) {
    this.bytes = new Uint8Array(size);
    this.view = new DataView(this.bytes.buffer);
  }

  u16(at: number): number {
    return this.view.getUint16(at, true);
  }

  i32(at: number): number {
    return this.view.getInt32(at, true);
  }

  /** Exact up to 2^53, and with no `bigint` to allocate. */
  i64(at: number): number {
    return this.view.getUint32(at, true) + this.i32(at + 4) * 2 ** 32;
  }
}
