// How many access points use each WiFi channel, band by band.
import { groups, max } from 'd3-array';
import type { ReactElement } from 'react';

import { formatNumber } from '../../helpers/formatNumber';
import { countAccessPointsByChannel } from '../../helpers/wifiChannels';
import type { TransmitterSummary } from '../../models/series';
import { BarRow } from '../chart/BarRow';
import { ProgressBar } from '../common/ProgressBar';
import { Section } from '../common/Section';

interface ChannelSectionsProps {
  accessPoints: TransmitterSummary[];
}

export function ChannelSections({
  accessPoints,
}: ChannelSectionsProps): ReactElement[] {
  const channelCounts = countAccessPointsByChannel(accessPoints);
  const maxCount = max(channelCounts, entry => entry.accessPointCount) ?? 1;
  return groups(channelCounts, entry => entry.band).map(([band, entries]) => (
    <Section key={band} title={`Access points per channel, ${band}`}>
      {entries.map(({ channel, accessPointCount }) => (
        <BarRow
          key={channel}
          label={`Channel ${channel}`}
          value={formatNumber(accessPointCount)}
        >
          <ProgressBar fraction={accessPointCount / maxCount} />
        </BarRow>
      ))}
    </Section>
  ));
}
