// The compared surveys. A row opens its survey, switches its SIM or removes it.
import { useNavigation } from '@react-navigation/native';
import CardSim from 'lucide-react-native/icons/card-sim';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactElement } from 'react';

import type { ToolbarAction } from '../../hooks/common/ToolbarAction';
import {
  MIN_COMPARED_COUNT,
  type ComparedSeries,
  type SeriesSelector,
} from '../../models/comparison';
import {
  getSelector,
  listUnusedSims,
} from '../../services/comparison/comparableSurveys';
import { listSeriesLabels } from '../../signals/comparison/seriesLabels';
import { ActionMenu } from '../common/ActionMenu';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { SeriesBadge } from './SeriesBadge';

interface SeriesSectionProps {
  series: ComparedSeries[];
  note?: string;
  onSelectorsChange(selectors: SeriesSelector[]): void;
}

export function SeriesSection({
  series,
  note,
  onSelectorsChange,
}: SeriesSectionProps): ReactElement {
  const navigation = useNavigation();
  const [menuIndex, setMenuIndex] = useState<number | null>(null);
  const labels = listSeriesLabels(series);
  const selectors = series.map(getSelector);

  function listActions(seriesIndex: number): ToolbarAction[] {
    const selector = selectors[seriesIndex];
    const { surveyId } = selector;
    const simActions = listUnusedSims(series[seriesIndex], series).map(
      ({ simSlot, carrierName }): ToolbarAction => ({
        label: `Use SIM ${simSlot}`,
        description: carrierName ?? undefined,
        icon: CardSim,
        onPress: () =>
          onSelectorsChange(
            selectors.map(item =>
              item === selector ? { surveyId, simSlot } : item
            )
          ),
      })
    );
    return [
      {
        label: 'Open survey',
        icon: Route,
        onPress: () => navigation.navigate('SurveyDetail', { surveyId }),
      },
      ...simActions,
      {
        label: 'Remove from comparison',
        icon: CircleMinus,
        isDisabled: series.length === MIN_COMPARED_COUNT,
        onPress: () =>
          onSelectorsChange(selectors.filter(item => item !== selector)),
      },
    ];
  }

  return (
    <Section title="Surveys" note={note}>
      <ListGroup>
        {labels.map((label, index) => (
          <ListRow
            key={label.letter}
            leading={<SeriesBadge label={label} />}
            title={label.title}
            subtitle={label.details}
            hasChevron
            onPress={() => setMenuIndex(index)}
          />
        ))}
      </ListGroup>
      {menuIndex !== null && menuIndex < series.length && (
        <ActionMenu
          title={labels[menuIndex].title}
          actions={listActions(menuIndex)}
          onClose={() => setMenuIndex(null)}
        />
      )}
    </Section>
  );
}
