// The actions on a comparison.
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { ToolbarItem } from '../../hooks/common/ToolbarAction';
import { useTransfer } from '../../hooks/common/useTransfer';
import { useReportAction } from '../../hooks/report/useReportAction';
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
import { ExportToolbar } from '../export/ExportToolbar';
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
  const { reportExporter } = useServices();
  const transfer = useTransfer();
  const reportAction = useReportAction(transfer, options =>
    reportExporter.shareComparisonReport(comparison, options)
  );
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
  if (pairs.some(pair => pair.locationCount > 0)) {
    actions.push(reportAction);
  }

  return (
    <BottomBar>
      <ExportToolbar actions={actions} transfer={transfer} />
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
