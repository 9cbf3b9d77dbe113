// Everything that the app needs from the phone. An entry point builds one
// Platform and passes it to createServices.
import type { ComponentType } from 'react';

import type { BleSource } from './BleSource';
import type { CellSource } from './CellSource';
import type { Clock } from './Clock';
import type { DatePickerProps } from './DatePicker';
import type { Device } from './Device';
import type { FileStorage, ShareSheet } from './FileStorage';
import type { ForegroundService } from './ForegroundService';
import type { ImageStorage } from './ImageStorage';
import type { LightSource } from './LightSource';
import type { LocationSource } from './LocationSource';
import type { MapCanvasProps } from './MapCanvas';
import type { MapSnapshotter } from './MapSnapshotter';
import type { Network } from './Network';
import type { PdfPrinter } from './PdfPrinter';
import type { Permissions } from './Permissions';
import type { SoundSource } from './SoundSource';
import type {
  KeyValueStore,
  SecureStore,
  SqlConnection,
  StorageReserve,
} from './Storage';
import type { WifiSource } from './WifiSource';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Platform {
  clock: Clock;
  device: Device;
  permissions: Permissions;
  foregroundService: ForegroundService;
  network: Network;

  locationSource: LocationSource;
  /** A source is null on a phone that cannot measure its signal. */
  cellSource: CellSource | null;
  wifiSource: WifiSource | null;
  bleSource: BleSource | null;
  soundSource: SoundSource | null;
  lightSource: LightSource | null;

  openDatabase(): Promise<SqlConnection>;
  storageReserve: StorageReserve;
  keyValueStore: KeyValueStore;
  secureStore: SecureStore;
  fileStorage: FileStorage;
  imageStorage: ImageStorage;
  shareSheet: ShareSheet;
  pdfPrinter: PdfPrinter;
  /** If null, a report draws its route on a plain ground. */
  mapSnapshotter: MapSnapshotter | null;

  /** Resolves to true if confirmed, and false if cancelled or dismissed. */
  showConfirmation(confirmation: Confirmation): Promise<boolean>;
  MapCanvas: ComponentType<MapCanvasProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
