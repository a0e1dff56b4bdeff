import { observable } from '@trpc/server/observable';
import type { Topic } from '../../model/topic';
import { appsRouter } from './apps';
import { billingRouter } from './billing';
import { deviceRouter } from './device';
import { duplicatesRouter } from './duplicates';
import { exploreRouter } from './explore';
import { findingsRouter } from './findings';
import { keepRouter } from './keep';
import { locationsRouter } from './locations';
import { overviewRouter } from './overview';
import { permissionsRouter } from './permissions';
import { planRouter } from './plan';
import { reportsRouter } from './reports';
import { runsRouter } from './runs';
import { scanRouter } from './scan';
import { settingsRouter } from './settings';
import { telemetryRouter } from './telemetry';
import { toolsRouter } from './tools';
import { procedure, router } from './procedure';

export const apiRouter = router({
  apps: appsRouter,
  billing: billingRouter,
  device: deviceRouter,
  duplicates: duplicatesRouter,
  explore: exploreRouter,
  findings: findingsRouter,
  keep: keepRouter,
  locations: locationsRouter,
  overview: overviewRouter,
  permissions: permissionsRouter,
  plan: planRouter,
  reports: reportsRouter,
  runs: runsRouter,
  scan: scanRouter,
  settings: settingsRouter,
  telemetry: telemetryRouter,
  tools: toolsRouter,
  changes: procedure.subscription(({ ctx }) =>
    observable<Topic>((observer) => ctx.changes.subscribe(observer)),
  ),
});

export type Api = typeof apiRouter;
