// The fleet's uploads, last measured first, filtered by member and signal type.
import { useNavigation } from '@react-navigation/native';
import {
  getUploadSignalType,
  SIGNAL_TYPES,
  type SignalType,
} from '@wavetrail/shared';
import { groups } from 'd3-array';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';

import { useMemberName } from '../../hooks/fleet/useMemberName';
import { getUploadKey, type FleetUpload } from '../../models/fleetUpload';
import { describeUpload } from '../../services/fleet/describeFleet';
import { SIGNAL_DEFINITIONS } from '../../signals/signalDefinitions';
import { ChipRow } from '../common/ChipRow';
import { EmptyState } from '../common/EmptyState';
import { OptionChip } from '../common/OptionChip';
import type { Option } from '../common/OptionPicker';
import { SearchableList } from '../common/SearchableList';
import type { ListSearch } from '../common/SearchModal';
import { FleetLayerButtons } from './FleetLayerButtons';
import { FleetUploadRow } from './FleetUploadRow';
import { MemberChip } from './MemberChip';

interface FleetUploadListProps {
  uploads: FleetUpload[];
}

const SIGNAL_TYPE_OPTIONS: Option<SignalType | null>[] = [
  { value: null, label: 'All types' },
  ...SIGNAL_TYPES.map(value => ({
    value,
    label: SIGNAL_DEFINITIONS[value].label,
  })),
];

export function FleetUploadList({
  uploads,
}: FleetUploadListProps): ReactElement {
  const navigation = useNavigation();
  const [uploadedBy, setUploadedBy] = useState<string | null>(null);
  const [signalType, setSignalType] = useState<SignalType | null>(null);
  const uploaders = groups(uploads, upload => upload.uploadedBy.uid).map(
    ([, [upload]]) => upload.uploadedBy
  );
  const getName = useMemberName(uploaders);
  const matches = uploads.filter(
    upload =>
      (uploadedBy === null || upload.uploadedBy.uid === uploadedBy) &&
      (signalType === null || getUploadSignalType(upload) === signalType)
  );

  function clearFilters(): void {
    setUploadedBy(null);
    setSignalType(null);
  }

  function renderRow(
    upload: FleetUpload,
    { closeSearch }: ListSearch
  ): ReactElement {
    const parameters = { upload, uploaderName: getName(upload.uploadedBy) };
    return (
      <FleetUploadRow
        {...parameters}
        onPress={() =>
          closeSearch(() => navigation.navigate('FleetUpload', parameters))
        }
      />
    );
  }

  return (
    <>
      <ChipRow>
        <MemberChip value={uploadedBy} onChange={setUploadedBy} />
        <OptionChip
          title="Signal type"
          options={SIGNAL_TYPE_OPTIONS}
          value={signalType}
          onChange={setSignalType}
        />
      </ChipRow>
      {matches.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title="No uploads match"
          message="Choose another member or signal type."
          action={{ label: 'Clear filters', onPress: clearFilters }}
        />
      ) : (
        <>
          <FleetLayerButtons uploads={matches} uploadedBy={uploadedBy} />
          <SearchableList
            title="Uploaded surveys"
            searchPlaceholder="Name, member or date"
            items={matches}
            getKey={upload => getUploadKey(upload)}
            getSearchText={upload =>
              `${upload.name} ${upload.uploadedBy.displayName} ${describeUpload(upload)}`
            }
            renderRow={renderRow}
          />
        </>
      )}
    </>
  );
}
