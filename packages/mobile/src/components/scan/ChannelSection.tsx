// How many access points use each WiFi channel, band by band.
import { max } from 'd3-array';
import type { ReactElement } from 'react';

import { formatNumber } from '../../helpers/formatNumber';
import type { TransmitterSummary } from '../../models/series';
import { countAccessPointsByChannel } from '../../signals/wifi/wifiChannels';
import { BarRow } from '../chart/BarRow';
import { ProgressBar } from '../common/ProgressBar';
import { Section } from '../common/Section';

interface ChannelSectionProps {
  accessPoints: TransmitterSummary[];
}

export function ChannelSection({
  accessPoints,
}: ChannelSectionProps): ReactElement | null {
  const channelCounts = countAccessPointsByChannel(accessPoints);
  const maxCount = max(channelCounts, entry => entry.accessPointCount);
  if (maxCount === undefined) {
    return null;
  }
  return (
    <Section title="Access points per channel">
      {channelCounts.map(({ band, channel, accessPointCount }) => (
        <BarRow
          key={`${band}/${channel}`}
          label={`${band} ch ${channel}`}
          value={formatNumber(accessPointCount)}
        >
          <ProgressBar fraction={accessPointCount / maxCount} />
        </BarRow>
      ))}
    </Section>
  );
}
