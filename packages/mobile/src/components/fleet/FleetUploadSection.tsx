// Loads the surveys that members have uploaded to the fleet.
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { getErrorMessage } from '../../helpers/errors';
import { useDataQuery } from '../../hooks/common/useDataQuery';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { QueryFallback } from '../common/QueryFallback';
import { Section } from '../common/Section';
import { FleetUploadList } from './FleetUploadList';

interface FleetUploadSectionProps {
  fleetId: string;
}

export function FleetUploadSection({
  fleetId,
}: FleetUploadSectionProps): ReactElement {
  const { fleetUploadService } = useServices();
  const query = useDataQuery(
    ['fleet', 'uploads', fleetId],
    () => fleetUploadService.listUploads(),
    'heatChanged'
  );
  const uploads = query.data;
  return (
    <Section title="Uploaded surveys">
      {!uploads && (
        <QueryFallback query={query} errorTitle="Uploads didn’t load" />
      )}
      {uploads && query.error && (
        <Notice
          tone="warning"
          message={getErrorMessage(query.error)}
          action={{ label: 'Try again', onPress: () => query.refetch() }}
        />
      )}
      {uploads?.length === 0 && (
        <EmptyState
          icon={CloudUpload}
          title="No uploads yet"
          message="Open a survey in Archive and choose Upload to fleet."
        />
      )}
      {uploads && uploads.length > 0 && <FleetUploadList uploads={uploads} />}
    </Section>
  );
}
