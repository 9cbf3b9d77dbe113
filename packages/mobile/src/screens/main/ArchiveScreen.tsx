// Archive: the saved surveys, with search, filters, import and multi-select actions.
import { useNavigation } from '@react-navigation/native';
import { difference } from 'd3-array';
import Archive from 'lucide-react-native/icons/archive';
import FileDown from 'lucide-react-native/icons/file-down';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ArchiveFilterChips } from '../../components/archive/ArchiveFilterChips';
import { SelectionToolbar } from '../../components/archive/SelectionToolbar';
import { SurveyList } from '../../components/archive/SurveyList';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryFallback } from '../../components/common/QueryFallback';
import { RoundButton } from '../../components/common/RoundButton';
import { SearchField } from '../../components/common/SearchField';
import { TabScreenHeader } from '../../components/common/TabScreenHeader';
import { ImportSheet } from '../../components/import/ImportSheet';
import { useServices } from '../../context/ServicesContext';
import { formatNumber } from '../../helpers/formatNumber';
import { useSurveySearch } from '../../hooks/archive/useSurveySearch';
import { useSurveySelection } from '../../hooks/archive/useSurveySelection';
import { useDataQuery } from '../../hooks/common/useDataQuery';
import { useSurveyImport } from '../../hooks/import/useSurveyImport';
import { useUploadTimeRefresh } from '../../hooks/upload/useUploadTimeRefresh';
import {
  EMPTY_ARCHIVE_FILTER,
  filterSurveys,
} from '../../services/archive/archiveFilter';
import { SPACING } from '../../theme/layout';

export function ArchiveScreen(): ReactElement {
  const { surveyArchive } = useServices();
  const navigation = useNavigation();
  const surveyImport = useSurveyImport();
  const query = useDataQuery(
    ['surveys'],
    () => surveyArchive.loadList(),
    'surveysChanged'
  );
  useUploadTimeRefresh();
  const [filter, setFilter] = useState(EMPTY_ARCHIVE_FILTER);
  const [searchQuery, setSearchQuery] = useState('');
  const search = useSurveySearch(query.data, query.dataUpdatedAt, searchQuery);

  const surveys = useMemo(
    () => filterSurveys(search.matches, filter),
    [search.matches, filter]
  );
  const hiddenSurveyIds = difference(
    (query.data ?? []).map(({ id }) => id),
    surveys.map(({ id }) => id)
  );
  const hasSurveys = Boolean(query.data?.length);

  const { selectedIds, setSelectedIds, toggleSelection, endSelection } =
    useSurveySelection(surveys);
  const selectedIdSet = new Set(selectedIds);
  const selectedSurveys = surveys.filter(({ id }) => selectedIdSet.has(id));
  const openSurvey = useCallback(
    (surveyId: string) => {
      Keyboard.dismiss();
      navigation.navigate('SurveyDetail', { surveyId });
    },
    [navigation]
  );

  function clearFilters(): void {
    setFilter(EMPTY_ARCHIVE_FILTER);
    setSearchQuery('');
  }

  function renderContent(): ReactElement {
    if (!query.data || (search.isPending && surveys.length === 0)) {
      return (
        <QueryFallback query={query} errorTitle="The archive didn’t open" />
      );
    }
    if (!hasSurveys) {
      return (
        <EmptyState
          icon={Archive}
          title="No surveys saved."
          message="Start a survey from the map, or import one from a teammate, another phone or another app."
          action={{ label: 'Import file', onPress: surveyImport.startImport }}
        />
      );
    }
    if (surveys.length === 0) {
      return (
        <EmptyState
          icon={SearchX}
          title="No surveys match"
          message="Try other words, another signal type or a wider range of dates."
          action={{
            label: 'Clear filters',
            onPress: clearFilters,
          }}
        />
      );
    }
    return (
      <SurveyList
        surveys={surveys}
        selectedIds={selectedIds}
        onPress={selectedIds ? toggleSelection : openSurvey}
        onLongPress={toggleSelection}
      />
    );
  }

  return (
    <>
      {selectedIds ? (
        <TabScreenHeader title={`${formatNumber(selectedIds.length)} selected`}>
          <Button
            label="All"
            accessibilityLabel="Select all"
            variant="plain"
            onPress={() => setSelectedIds(surveys.map(survey => survey.id))}
          />
          <Button label="Done" variant="plain" onPress={endSelection} />
        </TabScreenHeader>
      ) : (
        <TabScreenHeader title="Archive">
          {surveys.length > 0 && (
            <RoundButton
              icon={ListChecks}
              label="Select surveys"
              onPress={() => setSelectedIds([])}
            />
          )}
          {hasSurveys && (
            <RoundButton
              icon={FileDown}
              label="Import file"
              onPress={surveyImport.startImport}
            />
          )}
        </TabScreenHeader>
      )}
      {hasSurveys && !selectedIds && (
        <View style={styles.filters}>
          <SearchField
            placeholder="Name, note, carrier or network"
            query={searchQuery}
            onChange={setSearchQuery}
          />
          <ArchiveFilterChips filter={filter} onChange={setFilter} />
        </View>
      )}
      <View style={styles.content}>{renderContent()}</View>
      {selectedIds && (
        <SelectionToolbar surveys={selectedSurveys} onDelete={endSelection} />
      )}
      <ImportSheet
        surveyImport={surveyImport}
        hiddenSurveyIds={hiddenSurveyIds}
        onClearFilters={clearFilters}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: {
    gap: SPACING.xs,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.l,
  },
  content: { flex: 1 },
});
