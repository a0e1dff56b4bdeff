/** Confirms every step of Guided Preflight. */
export async function confirmAll({ api }) {
  for (let { step } = await api.plan.nextStep(); step; { step } = await api.plan.nextStep()) {
    await api.plan.confirmStep({ stepId: step.id });
  }
}

export const addToPlan = (app, ...names) => app.api.plan.add({ nodeIds: names.map(app.id) });

/** What adding a whole part of a list of findings puts in an empty plan. */
export async function idsTakenBy({ api, engine }, listed) {
  await api.plan.add({ listed });
  const { itemIds } = engine.removal.plan.record;
  await api.plan.remove({ listed });
  return itemIds;
}

export async function runPlan({ api }) {
  const { version } = await api.plan.current();
  return (await api.plan.run({ version })).runId;
}

/** Plans, confirms and runs the removal of `names`. Gives the run's id once its countdown has begun. */
export async function moveToTrash(app, ...names) {
  await addToPlan(app, ...names);
  await confirmAll(app);
  const runId = await runPlan(app);
  await app.engine.removal.idle();
  return runId;
}

/** Lets time pass, and the engine finish what that sets off. */
export async function pass(app, milliseconds = 10_000) {
  await app.engine.removal.idle();
  app.clock.advance(milliseconds);
  await app.engine.removal.idle();
}

/** A run as History shows it, with all its outcomes. */
export async function historyOf({ api }, runId) {
  const run = (await api.runs.history({ limit: 1000 })).items.find(({ id }) => id === runId);
  return { ...run, outcomes: (await api.runs.outcomes({ runId, limit: 1000 })).items };
}

/** Removes `names` for good. */
export async function clean(app, ...names) {
  const runId = await moveToTrash(app, ...names);
  await pass(app);
  return historyOf(app, runId);
}

export async function undo(app, runId) {
  await app.api.runs.undo({ runId });
  await app.engine.removal.idle();
  return historyOf(app, runId);
}
