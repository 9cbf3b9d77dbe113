// The access points of the last WiFi scan.
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useVisibleState } from '../../hooks/common/useVisibleState';
import type { RadioDetail } from '../../models/reading';
import { LiveTransmitterSection } from './LiveTransmitterSection';

const NO_ACCESS_POINTS: RadioDetail[] = [];

export function LiveAccessPointSection(): ReactElement {
  const { measurement } = useVisibleState(useServices().liveSurveyStore);
  const accessPoints =
    measurement?.type === 'wifi' ? measurement.radioDetails : NO_ACCESS_POINTS;
  return (
    <LiveTransmitterSection
      scanType="wifi"
      transmitters={accessPoints}
      orderKey={accessPoints}
      titleSuffix="in range"
    />
  );
}
