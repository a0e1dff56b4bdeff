import { parentPort } from 'node:worker_threads';
import { frame, serve, unframe } from './frames';
import { tasks, type Answer, type Task } from './tasks';

function answer(message: unknown): Answer {
  const { task, job } = message as { task: Task; job: never };
  try {
    return { result: tasks[task](job) };
  } catch (error) {
    return { error: error as Error };
  }
}

/** Without a pipe, it works for the process that it is in. */
export function work(pipe?: number): void {
  if (pipe !== undefined) return serve(pipe, answer);
  parentPort?.on('message', (message?: Uint8Array) => {
    if (!message) return parentPort?.close();
    const bytes = frame(answer(unframe(message)));
    parentPort?.postMessage(bytes, [bytes.buffer as ArrayBuffer]);
  });
}
