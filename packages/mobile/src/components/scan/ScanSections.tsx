// The WiFi or Bluetooth part of Survey Detail: every transmitter that was seen.
import { useQuery } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { formatCount } from '../../helpers/formatNumber';
import type { ScanType } from '../../models/reading';
import { SIGNAL_DEFINITIONS } from '../../signals/signalDefinitions';
import type { SurveySectionsProps } from '../analysis/SurveySectionsProps';
import { QueryFallback } from '../common/QueryFallback';
import { Section } from '../common/Section';
import { ChannelSection } from './ChannelSection';
import { TransmitterList } from './TransmitterList';

interface ScanSectionsProps extends SurveySectionsProps {
  scanType: ScanType;
}

export function ScanSections({
  scanType,
  survey,
  onFollow,
  onShowTimeRange,
}: ScanSectionsProps): ReactElement {
  const { surveyReader } = useServices();
  const query = useQuery({
    // A trim changes the reading count.
    queryKey: ['transmitters', survey.id, survey.readingCount],
    queryFn: () => surveyReader.listTransmitters(survey.id),
  });
  const transmitters = useMemo(
    () => query.data?.map(summary => ({ ...summary, rssi: summary.bestRssi })),
    [query.data]
  );
  if (!transmitters) {
    return <QueryFallback query={query} errorTitle="The list didn’t load" />;
  }
  return (
    <>
      <Section
        title={`${formatCount(transmitters.length, SIGNAL_DEFINITIONS[scanType].transmitterNoun)} seen, by best RSSI`}
      >
        <TransmitterList
          scanType={scanType}
          transmitters={transmitters}
          followedSource={survey.followedSource}
          onFollow={onFollow}
          onShowTime={onShowTimeRange}
        />
      </Section>
      <ChannelSection accessPoints={transmitters} />
    </>
  );
}
