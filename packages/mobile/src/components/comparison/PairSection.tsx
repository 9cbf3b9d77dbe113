// Each pair of three or four compared surveys. A row opens that pair's comparison.
import type { ReactElement } from 'react';

import type { SeriesSelector, SurveyComparison } from '../../models/comparison';
import { getSelector } from '../../services/comparison/comparableSurveys';
import { describePair } from '../../signals/comparison/comparisonSentence';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

interface PairSectionProps {
  comparison: SurveyComparison;
  onOpenPair(selectors: SeriesSelector[]): void;
}

export function PairSection({
  comparison,
  onOpenPair,
}: PairSectionProps): ReactElement | null {
  const selectors = comparison.series.map(getSelector);
  const pairs = comparison.pairs.filter(pair => pair.locationCount > 0);
  if (comparison.pairs.length === 1 || pairs.length === 0) {
    return null;
  }
  return (
    <Section
      title="In pairs"
      note="A pair is compared wherever those two measured."
    >
      <ListGroup>
        {pairs.map(pair => {
          const indexes = [pair.baselineIndex, pair.candidateIndex];
          const { title, statement } = describePair(pair, comparison);
          return (
            <ListRow
              key={indexes.join()}
              title={title}
              subtitle={statement}
              hasChevron
              onPress={() => onOpenPair(indexes.map(index => selectors[index]))}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
