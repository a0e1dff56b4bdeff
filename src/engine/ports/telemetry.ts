import type { TelemetryEvent } from '../../model/telemetry';

/** Takes crash reports and analytics. It is never called while both toggles are off. */
export interface Telemetry {
  send(event: TelemetryEvent): Promise<void>;
}
