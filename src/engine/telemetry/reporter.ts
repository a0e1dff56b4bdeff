import * as v from 'valibot';
import type { CleanupRun } from '../../model/cleanup-run';
import { Problem } from '../../model/problem';
import type { Snapshot } from '../../model/snapshot';
import { crashOf, TelemetryEvent, type Crash, type ScreenName } from '../../model/telemetry';
import type { Core } from '../core';
import { within } from '../ports/clock';

/** The longest that an event can hold up a quit. */
const PATIENCE_MS = 1000;

const NO_TOTALS = { scans: 0, scannedFiles: 0, scannedBytes: 0, runs: 0, freedBytes: 0 };

const TOGGLES = { crash: 'diagnostics', session: 'analytics', screen_view: 'analytics' } as const;

/** Builds the events that the toggles allow. Nothing is queued: an event is sent at once, or never. */
export class Reporter {
  private screen: ScreenName = 'other';
  /** Set while analytics is on, so a session covers nothing from before the user agreed. */
  private session?: { start: number } & typeof NO_TOTALS;

  constructor(private readonly core: Core) {
    this.beginSession();
    core.settings.onChange(() => this.beginSession());
  }

  beginSession(): void {
    if (this.core.settings.value.analytics)
      this.session ??= { start: this.core.ports.clock.now(), ...NO_TOTALS };
    else this.session = undefined;
  }

  async endSession(): Promise<void> {
    if (!this.session) return;
    const { start, ...totals } = this.session;
    this.session = undefined;
    await this.send('session', {
      ...totals,
      seconds: Math.round((this.core.ports.clock.now() - start) / 1000),
    });
  }

  scanned({ fileCount, totalBytes }: Snapshot): void {
    if (!this.session) return;
    this.session.scans++;
    this.session.scannedFiles += fileCount;
    this.session.scannedBytes += totalBytes;
  }

  cleaned({ freedBytes }: CleanupRun): void {
    if (!this.session) return;
    this.session.runs++;
    this.session.freedBytes += freedBytes;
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
    await within(clock, PATIENCE_MS, telemetry.send(event.output)).catch(() => undefined);
  }
}
