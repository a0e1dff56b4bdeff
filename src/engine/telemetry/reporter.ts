import * as v from 'valibot';
import { sum } from '../../model/basics';
import { Problem } from '../../model/problem';
import { crashOf, TelemetryEvent, type Crash, type ScreenName } from '../../model/telemetry';
import type { Core } from '../core';

/** The longest that an event can hold up a quit. */
const PATIENCE_MS = 1000;

const TOGGLES = { crash: 'diagnostics', session: 'analytics', screen_view: 'analytics' } as const;

/** Builds the events that the toggles allow. Nothing is queued: an event is sent at once, or never. */
export class Reporter {
  private screen: ScreenName = 'other';
  /** Set while analytics is on, so a session covers nothing from before the user agreed. */
  private sessionStart?: number;

  constructor(private readonly core: Core) {
    this.beginSession();
    core.settings.onChange(() => this.beginSession());
  }

  beginSession(): void {
    const { settings, ports } = this.core;
    this.sessionStart = settings.value.analytics ? (this.sessionStart ?? ports.clock.now()) : undefined;
  }

  async endSession(): Promise<void> {
    const start = this.sessionStart;
    if (start === undefined) return;
    this.sessionStart = undefined;
    const { store, ports } = this.core;
    const isInSession = ({ startedAt }: { startedAt: string }) => Date.parse(startedAt) >= start;
    const scans = store.snapshots.all().filter(isInSession);
    await this.send('session', {
      seconds: Math.round((ports.clock.now() - start) / 1000),
      scans: scans.length,
      scannedFiles: sum(scans, (scan) => scan.fileCount),
      scannedBytes: sum(scans, (scan) => scan.totalBytes),
    });
  }

  screenViewed(screen: ScreenName): Promise<void> {
    this.screen = screen;
    return this.send('screen_view', { screen });
  }

  screenCrashed(crash: Crash): Promise<void> {
    return this.send('crash', { ...crash, source: 'screen', screen: this.screen });
  }

  /** A `Problem` is no crash: the user has been told its cause. */
  async engineFailed(error: unknown): Promise<void> {
    if (error instanceof Problem) return;
    await this.send('crash', { ...crashOf(error), source: 'engine', screen: this.screen });
  }

  private async send(type: TelemetryEvent['type'], fields: Partial<TelemetryEvent>): Promise<void> {
    const { telemetry, device, clock } = this.core.ports;
    if (!this.core.settings.value[TOGGLES[type]]) return;
    // Parsing drops whatever is not on the event's list of fields.
    const event = v.safeParse(TelemetryEvent, { ...fields, type, platform: device.platform });
    if (!event.success) return;
    await new Promise<void>((resolve) => {
      const cancel = clock.after(PATIENCE_MS, resolve);
      telemetry
        .send(event.output)
        .finally(cancel)
        .then(resolve, () => resolve());
    });
  }
}
