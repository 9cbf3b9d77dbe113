// Checks which surveys the fleet still holds, each time a screen gains focus.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '../../context/ServicesContext';
import { runInBackground } from '../../services/api/backgroundTask';

export function useUploadTimeRefresh(): void {
  const { fleetUploadService } = useServices();
  useFocusEffect(
    useCallback(
      () => runInBackground(fleetUploadService.refreshUploadTimes()),
      [fleetUploadService]
    )
  );
}
