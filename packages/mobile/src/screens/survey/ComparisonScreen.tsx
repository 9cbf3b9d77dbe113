// Compare: two to four surveys side by side, where all of them measured.
import { useState, type ReactElement } from 'react';

import { QueryFallback } from '../../components/common/QueryFallback';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { ComparisonHeadline } from '../../components/comparison/ComparisonHeadline';
import { ComparisonSections } from '../../components/comparison/ComparisonSections';
import { ComparisonToolbar } from '../../components/comparison/ComparisonToolbar';
import { DifferenceLayout } from '../../components/comparison/DifferenceLayout';
import { useSurveyComparison } from '../../hooks/comparison/useSurveyComparison';
import type { SeriesSelector } from '../../models/comparison';
import type { StackScreenProps } from '../../navigation/routes';

export function ComparisonScreen({
  navigation,
  route,
}: StackScreenProps<'Comparison'>): ReactElement {
  const [target, setTarget] = useState(route.params.target);
  const query = useSurveyComparison(route.params.selectors, target);
  const comparison = query.data;
  if (!comparison || query.error) {
    return (
      <QueryFallback query={query} errorTitle="The comparison didn’t open" />
    );
  }

  const setSelectors = (selectors: SeriesSelector[]): void =>
    navigation.setParams({ selectors });
  const { pairs, locations, basis, floorPlan } = comparison;
  const hasDifferenceMap =
    pairs.length === 1 &&
    locations.length > 0 &&
    (basis === 'heatCells' || floorPlan !== null);
  const headline = (
    <ComparisonHeadline
      comparison={comparison}
      isUpdating={query.isPlaceholderData}
    />
  );
  const sections = (
    <ComparisonSections
      comparison={comparison}
      onTargetChange={setTarget}
      onSelectorsChange={setSelectors}
      onOpenPair={selectors =>
        navigation.push('Comparison', { selectors, target })
      }
    />
  );
  return (
    <>
      {hasDifferenceMap ? (
        <DifferenceLayout comparison={comparison} headline={headline}>
          {sections}
        </DifferenceLayout>
      ) : (
        <ScrollScreen>
          {headline}
          {sections}
        </ScrollScreen>
      )}
      <ComparisonToolbar
        comparison={comparison}
        onSelectorsChange={setSelectors}
      />
    </>
  );
}
