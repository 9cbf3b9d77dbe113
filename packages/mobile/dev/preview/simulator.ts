// Runs the simulated environment in the browser, on an adjustable clock.
import { getDaylightPeriod } from '@wavetrail/shared';

import { SimulatedClock } from '../simulation/SimulatedClock';
import { SimulatedEnvironment } from '../simulation/SimulatedEnvironment';
import { SimulatedForegroundService } from '../simulation/SimulatedForegroundService';
import { TOWN_CENTER } from '../simulation/town/plane';
import { WorkerConnection } from './database/WorkerConnection';
import type { SimulationHandle } from './SimulationHandle';

const CLOCK_UPDATE_INTERVAL_MS = 40;
/** When the app cannot keep up with the time rate, the excess is dropped. */
const MAX_CLOCK_ADVANCE_MS = 5000;
/** Keeps a survey from starting just before dusk or dawn. */
const MIN_DAYLIGHT_PERIOD_MS = 2 * 3_600_000;

export interface Simulator {
  clock: SimulatedClock;
  connection: WorkerConnection;
  environment: SimulatedEnvironment;
  foregroundService: SimulatedForegroundService;
}

/** A light recording's own period takes precedence over the setting. */
function applyDaylightPeriod({ clock, environment }: Simulator): void {
  const row = environment.recordingFeed?.getCurrentRow();
  const period =
    row?.type === 'light'
      ? getDaylightPeriod(row.t, row)
      : environment.store.getState().daylightPeriod;
  if (period) {
    const durationMs = environment.isSurveyRecording
      ? 0
      : MIN_DAYLIGHT_PERIOD_MS;
    clock.skipToDaylightPeriod(period, row ?? TOWN_CENTER, durationMs);
  }
}

async function runClock({ clock, environment }: Simulator): Promise<never> {
  let previousMs = performance.now();
  while (true) {
    await new Promise(resolve => setTimeout(resolve, CLOCK_UPDATE_INTERVAL_MS));
    const elapsedMs = performance.now() - previousMs;
    previousMs += elapsedMs;
    const { timeRate } = environment.store.getState();
    const durationMs = Math.min(elapsedMs * timeRate, MAX_CLOCK_ADVANCE_MS);
    await clock.advanceTime(Math.round(durationMs)).catch(reportError);
  }
}

function createHandle(simulator: Simulator): SimulationHandle {
  const { clock, environment, foregroundService } = simulator;
  return {
    updateSettings: settings => environment.store.setState(settings),
    advanceTime: durationSec => clock.advanceTime(durationSec * 1000),
    getReplayProgress: () => environment.recordingFeed?.getProgress() ?? null,
    getNotification: () => foregroundService.state,
    pressNotificationStop: () => foregroundService.stopListeners.emit(),
  };
}

export function startSimulator(): Simulator {
  const connection = new WorkerConnection();
  const clock = new SimulatedClock(localStorage, () =>
    connection.waitUntilIdle()
  );
  const environment = new SimulatedEnvironment(clock, localStorage);
  const foregroundService = new SimulatedForegroundService(environment);
  const simulator = { clock, connection, environment, foregroundService };

  environment.startSimulation();
  applyDaylightPeriod(simulator);
  environment.store.subscribe(() => applyDaylightPeriod(simulator));
  clock.startTicker(1000, () => applyDaylightPeriod(simulator));
  runClock(simulator);

  environment.store.subscribe(({ operatingSystem }, previous) => {
    // The app receives its sources once, at launch.
    if (operatingSystem !== previous.operatingSystem) {
      location.reload();
    }
  });
  window.simulation = createHandle(simulator);
  return simulator;
}
