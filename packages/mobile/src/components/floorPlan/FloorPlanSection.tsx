// Chooses the plan of an indoor survey: an image, a room's size or an earlier plan.
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ImageIcon from 'lucide-react-native/icons/image';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { formatCount, joinDetails } from '../../helpers/formatNumber';
import { formatDate } from '../../helpers/formatTime';
import { useDataQuery } from '../../hooks/common/useDataQuery';
import { usePlanImagePicker } from '../../hooks/floorPlan/usePlanImagePicker';
import { usePlanUnits } from '../../hooks/floorPlan/usePlanUnits';
import type { FloorPlan } from '../../models/floorPlan';
import {
  listEarlierPlans,
  type EarlierPlan,
} from '../../services/floorPlan/createFloorPlan';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { SearchModal } from '../common/SearchModal';
import { Section } from '../common/Section';
import { PlanThumbnail } from './PlanThumbnail';
import { RoomSizeSheet } from './RoomSizeSheet';

interface FloorPlanSectionProps {
  floorPlan: FloorPlan | null;
  note?: string;
  onChange(floorPlan: FloorPlan | null): void;
}

function PlanSources({
  onChange,
}: Pick<FloorPlanSectionProps, 'onChange'>): ReactElement {
  const { surveyArchive } = useServices();
  const { formatSize } = usePlanUnits();
  const [openSource, setOpenSource] = useState<'size' | 'earlier' | null>(null);
  const closeSource = (): void => setOpenSource(null);
  const { data: earlierPlans = [] } = useDataQuery(
    ['earlierPlans'],
    async () => listEarlierPlans(await surveyArchive.listSurveys()),
    'surveysChanged'
  );
  const picker = usePlanImagePicker();

  function renderEarlierPlan({ floorPlan, survey }: EarlierPlan): ReactElement {
    return (
      <ListRow
        leading={<PlanThumbnail floorPlan={floorPlan} />}
        title={floorPlan.name}
        subtitle={joinDetails(
          formatSize(floorPlan),
          survey.name,
          formatDate(survey.startedAt)
        )}
        onPress={() => onChange(floorPlan)}
      />
    );
  }

  return (
    <>
      {picker.errorMessage !== null && (
        <Notice tone="error" message={picker.errorMessage} />
      )}
      <ListGroup isInset>
        <ListRow
          icon={ImageIcon}
          title="Choose a picture"
          trailing={picker.isPending && <ActivityIndicator />}
          hasChevron
          onPress={picker.run}
        />
        <ListRow
          icon={Ruler}
          title="Type a room’s size"
          hasChevron
          onPress={() => setOpenSource('size')}
        />
        {earlierPlans.length > 0 && (
          <ListRow
            icon={FolderOpen}
            title="Use an earlier plan"
            hasChevron
            onPress={() => setOpenSource('earlier')}
          />
        )}
      </ListGroup>
      {openSource === 'size' && (
        <RoomSizeSheet onSubmit={onChange} onClose={closeSource} />
      )}
      {openSource === 'earlier' && (
        <SearchModal
          title="Earlier plans"
          searchPlaceholder="Plan or survey"
          items={earlierPlans}
          getKey={({ survey }) => survey.id}
          getSearchText={({ floorPlan, survey }) =>
            `${floorPlan.name} ${survey.name}`
          }
          renderRow={renderEarlierPlan}
          onClose={closeSource}
        />
      )}
    </>
  );
}

export function FloorPlanSection({
  floorPlan,
  note,
  onChange,
}: FloorPlanSectionProps): ReactElement {
  const { formatSize } = usePlanUnits();
  return (
    <Section title="Floor plan" note={note}>
      {floorPlan ? (
        <ListGroup isInset>
          <ListRow
            leading={<PlanThumbnail floorPlan={floorPlan} />}
            title={floorPlan.name}
            subtitle={joinDetails(
              formatSize(floorPlan),
              floorPlan.rooms.length > 1 &&
                formatCount(floorPlan.rooms.length, 'room')
            )}
            button={
              <Button
                label="Change"
                accessibilityLabel="Change the floor plan"
                variant="plain"
                onPress={() => onChange(null)}
              />
            }
          />
        </ListGroup>
      ) : (
        <PlanSources onChange={onChange} />
      )}
    </Section>
  );
}
