// The surveys that members have uploaded to the fleet.
import type { Fleet } from '@wavetrail/shared';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { getErrorMessage } from '../../helpers/errors';
import { useDataQuery } from '../../hooks/common/useDataQuery';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { PagedList } from '../common/PagedList';
import { QueryFallback } from '../common/QueryFallback';
import { Section } from '../common/Section';
import { FleetUploadRow } from './FleetUploadRow';

interface FleetUploadListProps {
  fleet: Fleet;
}

export function FleetUploadList({ fleet }: FleetUploadListProps): ReactElement {
  const { fleetUploadService, accountStore } = useServices();
  const userId = useStore(accountStore, state => state.user?.id);
  const query = useDataQuery(
    ['fleet', 'uploads', fleet.id],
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
        <Notice tone="warning" message={getErrorMessage(query.error)} />
      )}
      {uploads?.length === 0 && (
        <EmptyState
          icon={CloudUpload}
          title="No uploads yet"
          message="Open a survey in Archive and choose Upload to fleet."
        />
      )}
      <PagedList
        items={uploads ?? []}
        renderRow={upload => (
          <FleetUploadRow
            key={`${upload.id}/${upload.uploadedBy.uid}`}
            upload={upload}
            canWithdraw={
              fleet.role === 'owner' || upload.uploadedBy.uid === userId
            }
          />
        )}
      />
    </Section>
  );
}
