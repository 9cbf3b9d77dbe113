// Assembles the phone's Platform. It needs no activity and shows no prompt, so
// it also runs when the recording service starts the app at boot.
import { Platform as OperatingSystem } from 'react-native';

import type { Platform } from '../Platform';
import { createAndroidPermissions } from './androidPermissions';
import { createBleSource } from './bleSource';
import { createCellSource } from './cellSource';
import { createClock } from './clock';
import { DatePicker } from './DatePicker';
import { createDevice } from './device';
import { fileStorage } from './fileStorage';
import { createForegroundService } from './foregroundService';
import { imageStorage } from './imageStorage';
import { iosPermissions } from './iosPermissions';
import { createKeyValueStore } from './keyValueStore';
import { createLightSource } from './lightSource';
import { createLocationSource } from './locationSource';
import { MapCanvas } from './map/MapCanvas';
import { createMapSnapshotter } from './map/mapSnapshotter';
import { createNetwork } from './network';
import { openDatabase } from './openDatabase';
import { createPdfPrinter } from './pdfPrinter';
import { secureStore } from './secureStore';
import { shareSheet } from './shareSheet';
import { showConfirmation } from './showConfirmation';
import { createSoundSource } from './soundSource';
import { storageReserve } from './storageReserve';
import { createWifiSource } from './wifiSource';

export function createNativePlatform(): Platform {
  const clock = createClock();
  const keyValueStore = createKeyValueStore();
  return {
    clock,
    device: createDevice(),
    permissions:
      OperatingSystem.OS === 'android'
        ? createAndroidPermissions(keyValueStore)
        : iosPermissions,
    foregroundService: createForegroundService(),
    network: createNetwork(),
    locationSource: createLocationSource(clock),
    cellSource: createCellSource(clock),
    wifiSource: createWifiSource(),
    bleSource: createBleSource(),
    soundSource: createSoundSource(),
    lightSource: createLightSource(),
    openDatabase,
    keyValueStore,
    secureStore,
    storageReserve,
    fileStorage,
    imageStorage,
    shareSheet,
    pdfPrinter: createPdfPrinter(clock),
    mapSnapshotter: createMapSnapshotter(clock),
    showConfirmation,
    MapCanvas,
    DatePicker,
  };
}
