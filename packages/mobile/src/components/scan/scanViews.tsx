// The WiFi and Bluetooth parts of the shared screens.
import type { ScanType } from '../../models/reading';
import { DistributionSection } from '../analysis/DistributionSection';
import type { SignalViews } from '../signal/SignalViews';
import { LiveAccessPointSection } from './LiveAccessPointSection';
import { LiveDeviceSection } from './LiveDeviceSection';
import { ScanHeadline } from './ScanHeadline';
import { ScanSections } from './ScanSections';

function createScanViews(
  scanType: ScanType,
  LiveList: SignalViews['LiveList']
): SignalViews {
  return {
    LiveHeadline: view => <ScanHeadline {...view} scanType={scanType} />,
    LiveList,
    SurveyValueSections: DistributionSection,
    SurveySourceSections: props => (
      <ScanSections {...props} scanType={scanType} />
    ),
  };
}

export const WIFI_VIEWS = createScanViews('wifi', LiveAccessPointSection);
export const BLE_VIEWS = createScanViews('ble', LiveDeviceSection);
