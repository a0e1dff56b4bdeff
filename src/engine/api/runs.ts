import * as v from 'valibot';
import { Id, sum } from '../../model/basics';
import type { CleanupRun, Outcome } from '../../model/cleanup-run';
import { pageOf, PageRequest } from '../../model/page';
import { pathText } from '../../model/path';
import { toolAt } from '../../model/tool';
import type { Engine } from '../engine';
import { obstaclesOf, receiptOf } from '../removal/receipt';
import { procedure, router } from './procedure';

const RunId = v.object({ runId: Id });

function summaryOf({ removal }: Engine, run: CleanupRun) {
  const active = removal.runs.active.get(run.id);
  return {
    id: run.id,
    planId: run.planId,
    state: run.state,
    startedAt: run.startedAt,
    finishedAt: run.finishedAt,
    undoDeadline: run.undoDeadline,
    freedBytes: run.freedBytes,
    freeSpaceChange: run.freeSpaceChange,
    receipt: receiptOf(run.outcomes),
    obstacles: obstaclesOf(run.outcomes),
    /** A tool has no trash: its objects stay where they are until the countdown ends. */
    hasToolObjects: run.outcomes.some(({ path }) => toolAt(path) !== undefined),
    canUndo: active?.canUndo ?? false,
    waitsForDisk: active?.waitsForDisk ?? false,
    /** Set if what it waits for is a tool. */
    waitsForTool: active?.waitsForDisk
      ? toolAt(run.outcomes.find(({ result }) => !result)?.path ?? '')
      : undefined,
  };
}

function shown(outcome: Outcome) {
  const { path, putAt = path } = outcome;
  return {
    nodeId: outcome.nodeId,
    path: pathText(path),
    alias: outcome.alias,
    category: outcome.category,
    sizeBytes: outcome.sizeBytes,
    result: outcome.result,
    error: outcome.error,
    program: outcome.program,
    putAt: putAt === path ? undefined : pathText(putAt),
    leftBytes: outcome.leftBytes,
    restoreCommand: outcome.restoreCommand,
  };
}

export const runsRouter = router({
  /** The runs that have not ended, oldest first. */
  active: procedure.query(({ ctx }) =>
    [...ctx.removal.runs.active.values()].map(({ record, filesDeleted }) => {
      const moved = [...record.outcomes.entries()].filter(([, { isAway }]) => isAway);
      return {
        ...summaryOf(ctx, record),
        /** Its checks read files to their end, which can take a while. */
        hasCopies: record.outcomes.some(({ keepers, result }) => keepers && !result),
        movedCount: moved.length,
        movedBytes: sum(moved, ([, { sizeBytes }]) => sizeBytes),
        filesTotal: sum(moved, ([, { fileCount }]) => fileCount),
        filesDeleted: sum(moved, ([index, { result, fileCount }]) =>
          result ? fileCount : Math.min(filesDeleted.get(index) ?? 0, fileCount),
        ),
      };
    }),
  ),

  undo: procedure.input(RunId).mutation(async ({ ctx, input }) => {
    await ctx.removal.runs.undo(input.runId);
    return summaryOf(ctx, ctx.removal.runs.require(input.runId));
  }),

  /** Newest first, with the runs that have not ended. */
  history: procedure.input(PageRequest).query(({ ctx, input }) => {
    const runs = ctx.removal.runs.all();
    return {
      ...pageOf(runs, input, (run) => summaryOf(ctx, run)),
      freedBytes: sum(runs, ({ freedBytes }) => freedBytes),
    };
  }),

  /** What did not go as planned comes first, and then the largest. */
  outcomes: procedure
    .input(v.object({ ...RunId.entries, ...PageRequest.entries }))
    .query(({ ctx, input }) => {
      const isPlain = ({ error, putAt }: Outcome) => Number(!error && !putAt);
      const outcomes = [...ctx.removal.runs.require(input.runId).outcomes];
      outcomes.sort((a, b) => isPlain(a) - isPlain(b) || b.sizeBytes - a.sizeBytes);
      return pageOf(outcomes, input, shown);
    }),

  reviewAgain: procedure.input(RunId).mutation(({ ctx, input }) => ctx.removal.reviewAgain(input.runId)),

  /** Trash that no run looks after. Each is a task: "Put back". */
  strays: procedure.query(async ({ ctx }) => {
    const strays = await ctx.removal.strays.all();
    return strays.map((stray) => ({ ...stray, name: pathText(stray.name), path: pathText(stray.path) }));
  }),

  putStrayBack: procedure
    .input(v.object({ id: Id }))
    .mutation(async ({ ctx, input }) => ({ path: pathText(await ctx.removal.putStrayBack(input.id)) })),
});
