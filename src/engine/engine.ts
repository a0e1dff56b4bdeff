import { merge } from 'rxjs';
import { Billing } from './billing/billing';
import { openCore } from './core';
import { Endpoint } from './endpoint/endpoint';
import { Snapshots } from './inventory/snapshots';
import { Locations } from './locations/locations';
import { Permissions } from './locations/permissions';
import type { Ports } from './ports';
import { Removal } from './removal/removal';
import { Reports } from './reports/reports';
import { Scans } from './scan/scans';
import { Reporter } from './telemetry/reporter';
import { withToolLocations } from './tools/tool-locations';

export type Engine = Awaited<ReturnType<typeof openEngine>>;

/** Wires the engine's parts together. */
export async function openEngine(given: Ports) {
  const ports = withToolLocations(given);
  const core = await openCore(ports);
  const billing = await Billing.open(ports, core.changes);
  const locations = new Locations(core);
  const [snapshots] = await Promise.all([Snapshots.open(core), locations.regain()]);
  const scans = new Scans(core, locations, snapshots);
  const permissions = new Permissions(core, locations, snapshots, scans);
  const removal = new Removal(core, snapshots, scans, billing);
  const reports = new Reports(core, snapshots);
  scans.finished.subscribe((inventory) => void reports.add(inventory));
  const reporter = new Reporter(core);
  scans.finished.subscribe(({ snapshot }) => reporter.scanned(snapshot));
  removal.runs.finished.subscribe((run) => reporter.cleaned(run));
  const faults = merge(scans.failed, removal.runs.failed);
  faults.subscribe((error) => void reporter.engineFailed(error));
  await removal.open();

  const endpoint = new Endpoint(ports.tcp, () => snapshots.current);
  const openEndpoint = () => endpoint.follow(core.settings.value);
  core.settings.onChange(openEndpoint);
  // iOS ends the listener of an app that has left the screen, and does not say so.
  if (ports.device.platform === 'ios') ports.clock.onResume?.(() => void endpoint.close().then(openEndpoint));
  await openEndpoint();

  async function close(): Promise<void> {
    await endpoint.close();
    await removal.close();
    await scans.stop();
    await reports.idle();
    await snapshots.saveCurrent();
    await billing.close();
    await reporter.endSession();
    await core.store.close();
  }

  return {
    ...core,
    billing,
    locations,
    snapshots,
    scans,
    permissions,
    removal,
    reports,
    reporter,
    faults,
    endpoint,
    close,
  };
}
