// The evidence under a comparison's sentence.
import type { ReactElement } from 'react';

import { useIsShortWindow } from '../../hooks/common/useIsShortWindow';
import type { SeriesSelector, SurveyComparison } from '../../models/comparison';
import type { Target } from '../../models/target';
import {
  describeMethod,
  describeOverlap,
  listComparisonNotes,
} from '../../signals/comparison/comparisonNotes';
import { Section } from '../common/Section';
import { TargetPanel } from '../evaluation/TargetPanel';
import { ComparisonTable } from './ComparisonTable';
import { DistributionChart } from './DistributionChart';
import { PairSection } from './PairSection';
import { PointChangeSection } from './PointChangeSection';
import { RoomChangeSection } from './RoomChangeSection';
import { SeriesSection } from './SeriesSection';

const ROOM_TARGETS_PLACEHOLDER = {
  title: 'Each room’s own target',
  subtitle: 'Choose one to apply to every room',
};

interface ComparisonSectionsProps {
  comparison: SurveyComparison;
  onTargetChange(target: Target | null): void;
  onSelectorsChange(selectors: SeriesSelector[]): void;
  onOpenPair(selectors: SeriesSelector[]): void;
}

export function ComparisonSections({
  comparison,
  onTargetChange,
  onSelectorsChange,
  onOpenPair,
}: ComparisonSectionsProps): ReactElement {
  const { series, locations, metric, target, basis } = comparison;
  // On a taller window, the headline describes the overlap.
  const isWindowShort = useIsShortWindow();
  const hasOverlap = locations.length > 0;
  const hasRoomTarget = series[0].evaluation.rooms.some(room => room.target);
  const remarks = listComparisonNotes(comparison)
    .filter(note => !note.isWarning)
    .map(note => note.text);
  return (
    <>
      {hasOverlap && (
        <Section
          title="Side by side"
          note={isWindowShort ? describeOverlap(comparison) : undefined}
        >
          <ComparisonTable comparison={comparison} />
          <TargetPanel
            metric={metric}
            target={target}
            isForRoom={basis === 'pointMeasurements'}
            placeholder={hasRoomTarget ? ROOM_TARGETS_PLACEHOLDER : undefined}
            onChange={onTargetChange}
          />
        </Section>
      )}
      <RoomChangeSection comparison={comparison} />
      <DistributionChart comparison={comparison} />
      <PointChangeSection comparison={comparison} />
      <PairSection comparison={comparison} onOpenPair={onOpenPair} />
      <SeriesSection
        series={series}
        note={
          hasOverlap
            ? [...remarks, describeMethod(comparison)].join(' ')
            : undefined
        }
        onSelectorsChange={onSelectorsChange}
      />
    </>
  );
}
