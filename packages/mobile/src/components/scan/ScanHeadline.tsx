// The live level of the strongest or followed transmitter, and the scan's age.
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { joinDetails } from '../../helpers/formatNumber';
import { useVisibleState } from '../../hooks/common/useVisibleState';
import type { ScanType } from '../../models/reading';
import { getTransmitterName } from '../../signals/measurementLabels';
import { AppText } from '../common/AppText';
import { LiveValue } from '../recording/LiveValue';
import type { LiveView } from '../recording/LiveView';
import { MeasurementCaption } from '../recording/MeasurementCaption';

interface ScanHeadlineProps extends LiveView {
  scanType: ScanType;
}

export function ScanHeadline({
  scanType,
  ...view
}: ScanHeadlineProps): ReactElement {
  const { measurement, followedSource, scanAgeSec, nextScanDelaySec } =
    useVisibleState(useServices().liveSurveyStore);
  const title =
    measurement && followedSource
      ? `Following ${getTransmitterName(scanType, followedSource.name)}`
      : undefined;
  return (
    <>
      <LiveValue {...view} title={title} />
      <MeasurementCaption measurement={measurement} maxLineCount={1} />
      {scanAgeSec !== null && (
        <AppText variant="secondary" color="headlineSecondaryText" isNumeric>
          {joinDetails(
            `Scanned ${scanAgeSec} s ago`,
            nextScanDelaySec !== null && `Next scan in ${nextScanDelaySec} s`
          )}
        </AppText>
      )}
    </>
  );
}
