/** Runs asynchronous tasks one at a time, in order. A failed task does not stop the next. */
export class TaskSequence {
  private lastTask: Promise<unknown> = Promise.resolve();

  run<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task, task);
    this.lastTask = result;
    return result;
  }
}
