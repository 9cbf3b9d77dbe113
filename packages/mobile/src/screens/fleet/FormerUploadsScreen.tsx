// The user's uploads in fleets that they are no longer in, to withdraw them.
import { groups } from 'd3-array';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { AppText } from '../../components/common/AppText';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryFallback } from '../../components/common/QueryFallback';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { FormerFleetSection } from '../../components/fleet/FormerFleetSection';
import { useFormerUploads } from '../../hooks/fleet/useFormerUploads';

export function FormerUploadsScreen(): ReactElement {
  const query = useFormerUploads();
  if (!query.data) {
    return <QueryFallback query={query} errorTitle="Uploads didn’t load" />;
  }
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon={CloudOff}
        title="All withdrawn"
        message="No former fleet holds an upload of yours."
      />
    );
  }
  return (
    <ScrollScreen>
      <AppText color="secondaryText">
        These fleets still see your uploads, under your name, until you withdraw
        them.
      </AppText>
      {groups(query.data, upload => upload.fleet.id).map(
        ([fleetId, uploads]) => (
          <FormerFleetSection
            key={fleetId}
            uploads={uploads}
            onChange={query.refetch}
          />
        )
      )}
    </ScrollScreen>
  );
}
