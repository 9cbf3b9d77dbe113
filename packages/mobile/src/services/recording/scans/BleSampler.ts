// Samples BLE: a reading holds each device's mean RSSI over one interval.
import type { BlockReason } from '../../../models/blockReasons';
import { BLE_DEVICE_TIMEOUT_SEC } from '../../../models/reading';
import {
  createRadioDetails,
  createScanMeasurement,
  isReceivedRssi,
  type RawRadioDetail,
} from '../../../models/validRange';
import type { Advertisement, BleSource } from '../../../platform/BleSource';
import type { Unsubscribe } from '../../../platform/Unsubscribe';
import type {
  SampleResult,
  ScanStatus,
  SignalSampler,
} from '../sampling/SignalSampler';
import type { SupervisedStream } from '../sampling/SupervisedStream';
import type { TimeBase } from '../TimeBase';
import { normalizeTransmitterName } from './transmitterName';

interface DeviceRecord {
  /** Its RSSI is the mean over the last interval in which it was heard. */
  radioDetail: RawRadioDetail;
  rssiSum: number;
  advertisementCount: number;
  lastHeardAt: number;
}

function listRadioDetails(
  devices: Map<string, DeviceRecord>
): RawRadioDetail[] {
  return Array.from(devices.values(), device => device.radioDetail);
}

export class BleSampler implements SignalSampler {
  readonly stopSampling: Unsubscribe;
  private readonly intervalDevices = new Map<string, DeviceRecord>();
  private readonly recentDevices = new Map<string, DeviceRecord>();
  private lastBlockReason: BlockReason | null = null;

  constructor(
    private readonly bleSource: BleSource,
    private readonly stream: SupervisedStream<Advertisement>,
    private readonly timeBase: TimeBase
  ) {
    this.stopSampling = stream.addListener(advertisement =>
      this.handleAdvertisement(advertisement)
    );
  }

  async takeSample(): Promise<SampleResult> {
    const t = this.timeBase.getTimeMs();
    const radioDetails = listRadioDetails(this.intervalDevices);
    this.intervalDevices.clear();

    const wasScanning = this.lastBlockReason === null;
    const blockReason = await this.findBlockReason().catch(
      (): BlockReason => 'sensorFailed'
    );
    this.lastBlockReason = blockReason;
    // A scheduled restart does not invalidate what was heard before it.
    if (blockReason && blockReason !== 'waitingForScan') {
      return { blockReason };
    }
    // Silence means "nothing in range" only if the scan ran all the interval.
    if (radioDetails.length === 0 && (blockReason || !wasScanning)) {
      return { blockReason: 'waitingForScan' };
    }
    return { measurement: createScanMeasurement('ble', t, radioDetails) };
  }

  getScanStatus(): ScanStatus {
    const timeMs = this.timeBase.getTimeMs();
    for (const [deviceId, { lastHeardAt }] of this.recentDevices) {
      if (timeMs - lastHeardAt >= BLE_DEVICE_TIMEOUT_SEC * 1000) {
        this.recentDevices.delete(deviceId);
      }
    }
    return {
      recentDevices: createRadioDetails(listRadioDetails(this.recentDevices)),
    };
  }

  private async findBlockReason(): Promise<BlockReason | null> {
    // Read before the await, during which a scheduled restart can begin.
    const { status } = this.stream;
    if (!(await this.bleSource.isEnabled())) {
      return 'bluetoothOff';
    }
    if (!this.bleSource.canDeliverResults()) {
      return 'scanSuspended';
    }
    if (status === 'failed') {
      return 'sensorFailed';
    }
    return status === 'running' ? null : 'waitingForScan';
  }

  private handleAdvertisement(advertisement: Advertisement): void {
    if (!isReceivedRssi(advertisement.rssi)) {
      return;
    }
    const { deviceId, name, rssi } = advertisement;
    const previous = this.intervalDevices.get(deviceId);
    const rssiSum = (previous?.rssiSum ?? 0) + rssi;
    const advertisementCount = (previous?.advertisementCount ?? 0) + 1;
    // Many devices send their name in only some of their packets.
    const knownName = this.recentDevices.get(deviceId)?.radioDetail.name;
    const device: DeviceRecord = {
      radioDetail: {
        transmitterId: deviceId,
        name: normalizeTransmitterName(name) ?? knownName ?? null,
        rssi: Math.round(rssiSum / advertisementCount),
        frequencyMHz: null,
      },
      rssiSum,
      advertisementCount,
      lastHeardAt: this.timeBase.getTimeMs(),
    };
    this.intervalDevices.set(deviceId, device);
    this.recentDevices.set(deviceId, device);
  }
}
