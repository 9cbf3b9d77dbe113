// Chooses the first and the last reading that a survey keeps.
import type { BoundingBox } from '@wavetrail/shared';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import { useState, type ReactElement } from 'react';

import {
  formatDuration,
  formatTimeWithSeconds,
} from '../../helpers/formatTime';
import type { Action } from '../../hooks/common/useAction';
import { UNBOUNDED_TIME_RANGE, type TimeRange } from '../../models/timeRange';
import { findPointIndex } from '../../services/analysis/replay';
import type { SurveyAnalysis } from '../../services/analysis/SurveyAnalyzer';
import { SeriesChart } from '../chart/SeriesChart';
import { AppText } from '../common/AppText';
import { BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';
import { HeadlineCard } from '../common/HeadlineCard';
import { ListGroup } from '../common/ListGroup';
import { ScrollScreen } from '../common/ScrollScreen';
import { SliderRow } from '../common/SliderRow';
import { TrimMap } from './TrimMap';

interface TrimEditorProps {
  analysis: SurveyAnalysis;
  bounds: BoundingBox;
  trim: Action<[keptRange: TimeRange]>;
}

function describeCuts(startCut: TimeRange, endCut: TimeRange): string | null {
  const parts = Object.entries({ first: startCut, last: endCut })
    .filter(([, [fromMs, toMs]]) => toMs > fromMs)
    .map(
      ([side, [fromMs, toMs]]) => `the ${side} ${formatDuration(toMs - fromMs)}`
    );
  return parts.length > 0 ? `Cuts ${parts.join(' and ')}.` : null;
}

export function TrimEditor({
  analysis: { displayPoints: points, chartPoints, idlePeriods, metric },
  bounds,
  trim,
}: TrimEditorProps): ReactElement {
  const lastIndex = points.length - 1;
  const [startIndex, setStartIndex] = useState(0);
  const [endIndex, setEndIndex] = useState(lastIndex);
  const startCut: TimeRange = [points[0].t, points[startIndex].t];
  const endCut: TimeRange = [points[endIndex].t, points[lastIndex].t];
  const description = describeCuts(startCut, endCut);
  // An end that has not moved keeps the point measurements beyond its reading.
  const keptRange: TimeRange = [
    startIndex > 0 ? points[startIndex].t : UNBOUNDED_TIME_RANGE[0],
    endIndex < lastIndex ? points[endIndex].t : UNBOUNDED_TIME_RANGE[1],
  ];
  const sliderProps = {
    range: { min: 0, max: lastIndex },
    step: 1,
    formatValue: (index: number) => formatTimeWithSeconds(points[index].t),
  };

  // Both functions keep `startIndex` at or below `endIndex`.
  function moveStart(index: number): void {
    setStartIndex(index);
    setEndIndex(Math.max(index, endIndex));
  }

  function moveEnd(index: number): void {
    setEndIndex(index);
    setStartIndex(Math.min(index, startIndex));
  }

  function moveNearerEnd(timeMs: number): void {
    const index = findPointIndex(points, timeMs);
    if (index - startIndex < endIndex - index) {
      moveStart(index);
    } else {
      moveEnd(index);
    }
  }

  return (
    <>
      <ScrollScreen>
        <TrimMap
          points={points}
          bounds={bounds}
          startIndex={startIndex}
          endIndex={endIndex}
        />
        <HeadlineCard>
          <AppText aria-live="polite" color="headlineText" isNumeric>
            {description ?? 'Drag either end of the chart inwards.'}
          </AppText>
          <SeriesChart
            points={chartPoints}
            metric={metric}
            startTimeMs={points[0].t}
            endTimeMs={points[lastIndex].t}
            idlePeriods={idlePeriods}
            cursor={null}
            shadedRanges={[startCut, endCut]}
            onSeek={moveNearerEnd}
            isCompact
          />
        </HeadlineCard>
        <ListGroup isInset>
          <SliderRow
            {...sliderProps}
            icon={ArrowRightToLine}
            title="Start"
            value={startIndex}
            onChange={moveStart}
          />
          <SliderRow
            {...sliderProps}
            icon={ArrowLeftToLine}
            title="End"
            value={endIndex}
            onChange={moveEnd}
          />
        </ListGroup>
      </ScrollScreen>
      <BottomBar>
        <Button
          label="Trim"
          isDisabled={description === null}
          isPending={trim.isPending}
          onPress={() => trim.run(keptRange)}
        />
      </BottomBar>
    </>
  );
}
