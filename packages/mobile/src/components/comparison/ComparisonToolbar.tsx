// The actions on a comparison.
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import type { ToolbarItem } from '../../hooks/common/ToolbarAction';
import {
  MAX_COMPARED_COUNT,
  type SeriesSelector,
  type SurveyComparison,
} from '../../models/comparison';
import {
  getSelector,
  listUnusedSims,
} from '../../services/comparison/comparableSurveys';
import { BottomBar } from '../common/BottomBar';
import { Toolbar } from '../common/Toolbar';
import { SurveyPicker } from './SurveyPicker';

interface ComparisonToolbarProps {
  comparison: SurveyComparison;
  onSelectorsChange(selectors: SeriesSelector[]): void;
}

export function ComparisonToolbar({
  comparison,
  onSelectorsChange,
}: ComparisonToolbarProps): ReactElement {
  const { series, pairs, locations } = comparison;
  const [isPicking, setIsPicking] = useState(false);
  const selectors = series.map(getSelector);

  const actions: ToolbarItem[] = [];
  if (pairs.length === 1 && locations.length > 0) {
    actions.push({
      label: 'Swap',
      icon: ArrowLeftRight,
      onPress: () => onSelectorsChange([...selectors].reverse()),
    });
  }
  actions.push({
    label: 'Add survey',
    icon: Plus,
    isDisabled: series.length === MAX_COMPARED_COUNT,
    onPress: () => setIsPicking(true),
  });

  return (
    <BottomBar>
      <Toolbar actions={actions} />
      {isPicking && (
        <SurveyPicker
          surveys={series.map(item => ({
            ...item.survey,
            hasUnusedSim: listUnusedSims(item, series).length > 0,
          }))}
          onSelect={({ id }) =>
            onSelectorsChange([...selectors, { surveyId: id }])
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </BottomBar>
  );
}
