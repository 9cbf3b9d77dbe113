// What the expanded Map sheet adds: the summary, its export and the glossary.
import { useNavigation } from '@react-navigation/native';
import { GEOHASH_ZOOM_LEVEL } from '@wavetrail/shared';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';

import { useSheetContents } from '../../hooks/heatmap/useSheetContents';
import type { CoverageHole } from '../../services/heatmap/coverageHoles';
import { getClassShares } from '../../signals/classShares';
import { ShareBar } from '../chart/ShareBar';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { BackgroundLoggingRow } from '../recording/BackgroundLoggingRow';
import { MetricGlossary } from '../signal/MetricGlossary';
import { CarrierComparison } from './CarrierComparison';
import { CoverageHoleSection } from './CoverageHoleSection';
import type { CoverageView } from './CoverageView';
import { PartialOutageKey } from './PartialOutageKey';

interface CoverageDetailsProps extends CoverageView {
  /** Queries of single readings wait until the sheet shows their result. */
  isExpanded: boolean;
  onHolePress(hole: CoverageHole): void;
}

export function CoverageDetails({
  selection,
  heatmap,
  summary,
  classifier,
  isExpanded,
  onHolePress,
}: CoverageDetailsProps): ReactElement {
  const navigation = useNavigation();
  const { layer, filter, preset } = selection;
  const { classes, getClass } = classifier;
  const { loggingRowPosition } = useSheetContents(selection);
  return (
    <>
      {loggingRowPosition === 'expanded' && <BackgroundLoggingRow />}
      {heatmap && heatmap.heatCells.length > 0 ? (
        <>
          {summary && (
            <>
              {summary.zoomLevel < GEOHASH_ZOOM_LEVEL && (
                <Notice
                  tone="info"
                  message="This view is judged on merged squares, which hide small gaps. Zoom in for exact figures."
                />
              )}
              <CarrierComparison ranking={summary.ranking} />
              <CoverageHoleSection
                summary={summary}
                filter={filter}
                personalFilter={
                  layer === 'personal' && isExpanded ? filter : undefined
                }
                onHolePress={onHolePress}
              />
            </>
          )}
          <Section title="Squares in view">
            <ShareBar
              shares={getClassShares(classes, heatmap.heatCells, getClass)}
            />
            <PartialOutageKey heatResult={heatmap} classifier={classifier} />
          </Section>
          <Button
            label="Export squares"
            icon={Share2}
            variant="secondary"
            onPress={() =>
              navigation.navigate('HeatExport', {
                preset,
                viewBounds: heatmap.request.query.bounds,
              })
            }
          />
        </>
      ) : (
        <Section
          title="No squares in view"
          note="Move the map to an area with readings to see its summary here."
        />
      )}
      <MetricGlossary signalType={selection.signalType} />
    </>
  );
}
