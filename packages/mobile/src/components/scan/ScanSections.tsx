// The WiFi or Bluetooth part of Survey Detail: every transmitter that was seen.
import { useQuery } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { formatCount } from '../../helpers/formatNumber';
import { useFormatter } from '../../hooks/common/useFormatter';
import type { ScanType } from '../../models/reading';
import { getTransmitterName } from '../../signals/measurementLabels';
import { SIGNAL_DEFINITIONS } from '../../signals/signalDefinitions';
import type { SurveySectionsProps } from '../analysis/SurveySectionsProps';
import { PagedList } from '../common/PagedList';
import { QueryFallback } from '../common/QueryFallback';
import { RoundButton } from '../common/RoundButton';
import { Section } from '../common/Section';
import { ChannelSection } from './ChannelSection';
import { FollowNotice } from './FollowNotice';
import { TransmitterRow } from './TransmitterRow';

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
  const { formatQuantity } = useFormatter();
  const query = useQuery({
    queryKey: ['transmitters', survey.id],
    queryFn: () => surveyReader.listTransmitters(survey.id),
  });
  if (!query.data) {
    return <QueryFallback query={query} errorTitle="The list didn’t load" />;
  }
  const followProps = {
    scanType,
    followedSource: survey.followedSource,
    onFollow,
  };
  return (
    <>
      <Section
        title={`${formatCount(query.data.length, SIGNAL_DEFINITIONS[scanType].transmitterNoun)} seen, by best RSSI`}
      >
        {query.data.length > 0 && <FollowNotice {...followProps} />}
        <PagedList
          items={query.data}
          renderRow={transmitter => (
            <TransmitterRow
              key={transmitter.transmitterId}
              {...followProps}
              radioDetail={{ ...transmitter, rssi: transmitter.bestRssi }}
              note={
                transmitter.meanRssi === null
                  ? undefined
                  : `Mean ${formatQuantity(scanType, transmitter.meanRssi)}`
              }
              accessory={
                <RoundButton
                  icon={MapPin}
                  label={`Show where ${getTransmitterName(scanType, transmitter.name)} was strongest`}
                  onPress={() => {
                    const { transmitterId, name } = transmitter;
                    onFollow({ kind: 'transmitter', transmitterId, name });
                    onShowTimeRange?.(transmitter.strongestAt);
                  }}
                />
              }
            />
          )}
        />
      </Section>
      <ChannelSection accessPoints={query.data} />
    </>
  );
}
