// Fleet: create or join one, or see the current one and its uploads.
import { useFocusEffect } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { useStore } from 'zustand';

import { SessionExpiredNotice } from '../../components/account/SessionExpiredNotice';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { TabScreenHeader } from '../../components/common/TabScreenHeader';
import { FleetOverview } from '../../components/fleet/FleetOverview';
import { FleetSetup } from '../../components/fleet/FleetSetup';
import { FormerUploadsRow } from '../../components/fleet/FormerUploadsRow';
import { UploadQueueList } from '../../components/upload/UploadQueueList';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/common/useAction';

export function FleetScreen(): ReactElement {
  const { fleetStore, fleetService } = useServices();
  const queryClient = useQueryClient();
  const fleet = useStore(fleetStore, state => state.fleet);

  // If this fails, the stored fleet stays on screen and its upload list says why.
  useQuery({
    queryKey: ['fleet', 'membership'],
    queryFn: () => fleetService.refreshFleet().then(() => true),
  });
  const refetchFleetQueries = useCallback(
    () =>
      queryClient.refetchQueries(
        { queryKey: ['fleet'] },
        { cancelRefetch: false }
      ),
    [queryClient]
  );
  useFocusEffect(
    useCallback(() => void refetchFleetQueries(), [refetchFleetQueries])
  );
  const refresh = useAction(refetchFleetQueries);

  return (
    <>
      <TabScreenHeader title="Fleet" />
      <ScrollScreen
        // Resets the scroll position when the user joins or leaves a fleet.
        key={fleet?.id}
        refreshControl={
          <RefreshControl
            refreshing={refresh.isPending}
            onRefresh={refresh.run}
          />
        }
      >
        <SessionExpiredNotice />
        {fleet ? (
          <FleetOverview fleet={fleet} />
        ) : (
          <>
            <FleetSetup />
            <FormerUploadsRow />
            <UploadQueueList />
          </>
        )}
      </ScrollScreen>
    </>
  );
}
