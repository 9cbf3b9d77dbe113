// The only caller that starts, updates and stops the foreground service.
import { shallow } from 'zustand/vanilla/shallow';

import { createSerialQueue } from '../../../helpers/serialQueue';
import type { ForegroundServiceState } from '../../../platform/ForegroundService';
import { createForegroundServiceStore } from '../../../stores/foregroundServiceStore';
import { runInBackground } from '../../api/backgroundTask';
import type { BackgroundLogger } from '../background/BackgroundLogger';
import type { RecordingContext } from '../RecordingContext';
import { deriveServiceState } from './deriveServiceState';

export class ForegroundServiceCoordinator {
  readonly store = createForegroundServiceStore();
  private readonly enqueueTask = createSerialQueue();
  private requestedState: ForegroundServiceState | null = null;
  private isRunning = false;

  constructor(
    private readonly context: RecordingContext,
    private readonly backgroundLogger: BackgroundLogger
  ) {}

  /** Call it once at launch. It stops a service that nothing needs. */
  startCoordinating(): Promise<void> {
    const { platform, liveSurveyStore } = this.context;
    const requestChangedState = (): void => {
      if (!shallow(this.deriveState(), this.requestedState)) {
        this.requestState();
      }
    };
    liveSurveyStore.subscribe(requestChangedState);
    this.backgroundLogger.store.subscribe(requestChangedState);
    platform.foregroundService.addStopListener(() =>
      runInBackground(this.backgroundLogger.disableLogging())
    );
    platform.device.addForegroundListener(() => {
      if (this.store.getState().isRefused) {
        this.requestState();
      }
    });
    return this.requestState();
  }

  private deriveState(): ForegroundServiceState | null {
    return deriveServiceState(
      this.context.liveSurveyStore.getState(),
      this.backgroundLogger.store.getState()
    );
  }

  private requestState(): Promise<void> {
    const state = this.deriveState();
    this.requestedState = state;
    return this.enqueueTask(() => this.applyState(state));
  }

  private async applyState(
    state: ForegroundServiceState | null
  ): Promise<void> {
    const { foregroundService } = this.context.platform;
    try {
      await (state
        ? foregroundService.updateService(state)
        : foregroundService.stopService());
      this.isRunning = state !== null;
      this.store.setState({ isRefused: false });
    } catch {
      this.store.setState({ isRefused: state !== null });
      // A refused update leaves a running service, and logging, as they were.
      if (state?.isBackgroundLoggingEnabled && !this.isRunning) {
        runInBackground(
          this.backgroundLogger.disableLogging('foregroundServiceRefused')
        );
      }
    }
  }
}
