import { serve } from './frames';
import { tasks, type Answer, type Task } from './tasks';

export function work(pipe: number): void {
  serve(pipe, (message): Answer => {
    const { task, job } = message as { task: Task; job: never };
    try {
      return { result: tasks[task](job) };
    } catch (error) {
      return { error: error as Error };
    }
  });
}
