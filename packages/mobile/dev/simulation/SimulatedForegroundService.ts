// Tells the environment when a survey is recording, which drives a replay.
import type { ForegroundServiceState } from '../../src/platform/ForegroundService';
import { FakeForegroundService } from '../fakes/FakeForegroundService';
import type { SimulatedEnvironment } from './SimulatedEnvironment';

export class SimulatedForegroundService extends FakeForegroundService {
  constructor(private readonly environment: SimulatedEnvironment) {
    super();
  }

  override updateService(state: ForegroundServiceState): Promise<void> {
    this.environment.setSurveyRecording(state.isSurveyRecording);
    return super.updateService(state);
  }

  override stopService(): Promise<void> {
    this.environment.setSurveyRecording(false);
    this.environment.rewindRecording();
    return super.stopService();
  }
}
