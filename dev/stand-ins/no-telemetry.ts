import type { Telemetry } from '../../src/engine/ports/telemetry';

export const noTelemetry: Telemetry = { send: () => Promise.resolve() };
