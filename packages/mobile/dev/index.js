// The Metro entry point for emulators: the phone's platform, with the simulated
// town in place of its location and sensors.
// uuid needs crypto.getRandomValues, so this import comes first.
import 'react-native-get-random-values';

import { createNativePlatform } from '../src/platform/native/createNativePlatform';
import { registerApplication } from '../src/registerApplication';
import { SimulatedEnvironment } from './simulation/SimulatedEnvironment';

const platform = createNativePlatform();
const environment = new SimulatedEnvironment(
  platform.clock,
  platform.keyValueStore
);
environment.startSimulation();

const { liveSurveyStore } = registerApplication({
  ...platform,
  ...environment.getSources(),
});
environment.followIndoorSurveys(liveSurveyStore);
