import { readSync, writeSync } from 'node:fs';
import { DefaultSerializer, deserialize } from 'node:v8';

/** A message on a pipe is its length, and then the value as V8 serializes it. */
const HEADER_BYTES = 4;

export function frame(message: unknown): Buffer {
  const serializer = new DefaultSerializer();
  serializer.writeRawBytes(new Uint8Array(HEADER_BYTES));
  serializer.writeHeader();
  serializer.writeValue(message);
  const bytes = serializer.releaseBuffer();
  bytes.writeUInt32LE(bytes.length - HEADER_BYTES);
  return bytes;
}

export function unframe(bytes: Uint8Array): unknown {
  return deserialize(bytes.subarray(HEADER_BYTES));
}

/** Gives a listener for a stream's chunks, which may end anywhere in a message. */
export function frameSplitter(onMessage: (message: unknown) => void): (chunk: Buffer) => void {
  const header = Buffer.alloc(HEADER_BYTES);
  let part = header;
  let filled = 0;
  return (chunk) => {
    for (let at = 0; at < chunk.length;) {
      const copied = chunk.copy(part, filled, at);
      at += copied;
      filled += copied;
      if (filled < part.length) return;
      const whole = part;
      part = whole === header ? Buffer.allocUnsafeSlow(header.readUInt32LE()) : header;
      filled = 0;
      if (whole !== header) onMessage(deserialize(whole));
    }
  };
}

/** Answers each message on a pipe, blocking the thread, until the pipe is closed. */
export function serve(pipe: number, answer: (message: unknown) => unknown): void {
  const chunk = Buffer.alloc(64 * 1024);
  const onChunk = frameSplitter((message) => {
    const bytes = frame(answer(message));
    for (let sent = 0; sent < bytes.length;) sent += writeSync(pipe, bytes, sent);
  });
  for (let size; (size = readSync(pipe, chunk)) > 0;) onChunk(chunk.subarray(0, size));
}
