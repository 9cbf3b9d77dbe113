// What the expanded Map sheet adds: the summary, its export and the glossary.
import type { Coordinate, HeatResult } from '@wavetrail/shared';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/common/useAction';
import { Button } from '../common/Button';
import { Section } from '../common/Section';
import { MetricGlossary } from '../signal/MetricGlossary';
import type { CoverageControlsProps } from './CoverageControls';
import { ViewSummary } from './ViewSummary';

interface CoverageDetailsProps extends CoverageControlsProps {
  onHeatCellPress(center: Coordinate): void;
}

export function CoverageDetails({
  selection,
  heatResult,
  classifier,
  onHeatCellPress,
}: CoverageDetailsProps): ReactElement {
  const { surveyExporter } = useServices();
  const { metric } = selection.filter;
  const sharing = useAction((result: HeatResult) =>
    surveyExporter.exportHeatCells(result, metric)
  );
  return (
    <>
      {heatResult && heatResult.heatCells.length > 0 ? (
        <>
          <ViewSummary
            heatResult={heatResult}
            metric={metric}
            classifier={classifier}
            onHeatCellPress={onHeatCellPress}
          />
          <Button
            label="Share cells as GeoJSON"
            icon={Share2}
            variant="secondary"
            isPending={sharing.isPending}
            onPress={() => sharing.run(heatResult)}
          />
        </>
      ) : (
        <Section
          title="No cells in view"
          note="Move the map to an area with readings to see its summary here."
        />
      )}
      <MetricGlossary signalType={selection.signalType} />
    </>
  );
}
