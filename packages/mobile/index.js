// The phone entry point.
// uuid needs crypto.getRandomValues, so this import comes first.
import 'react-native-get-random-values';

import { createNativePlatform } from './src/platform/native/createNativePlatform';
import { registerApplication } from './src/registerApplication';

registerApplication(createNativePlatform());
