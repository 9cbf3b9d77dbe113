// The rooms of a survey. Of several, a tap on one opens its details.
import { sort } from 'd3-array';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount, joinDetails } from '../../helpers/formatNumber';
import type { NumberedPointMeasurement } from '../../hooks/pointMeasurement/usePointMeasurements';
import type {
  CombinedEvaluation,
  RoomEvaluation,
} from '../../models/evaluation';
import type { PointMeasurement, Survey } from '../../models/survey';
import type { ValueScale } from '../../signals/valueClasses';
import { SPACING } from '../../theme/layout';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { SearchableList } from '../common/SearchableList';
import type { ListSearch } from '../common/SearchModal';
import { Section } from '../common/Section';
import { RoomResult } from './RoomResult';
import { VerdictBadge } from './VerdictBadge';

interface RoomSectionProps {
  survey: Survey;
  evaluation: CombinedEvaluation;
  pointMeasurements: NumberedPointMeasurement[];
  scale: ValueScale;
  /** Replaces the editor that a tap on a point measurement opens. */
  onSelectPoint?(pointMeasurement: PointMeasurement): void;
}

function formatPointCount({ pointMeasurementIds }: RoomEvaluation): string {
  return formatCount(pointMeasurementIds.length, 'spot');
}

export function RoomSection({
  evaluation: { rooms, basis },
  ...roomProps
}: RoomSectionProps): ReactElement | null {
  // Null names the points without a room, so undefined means that none is open.
  const [openRoomName, setOpenRoomName] = useState<string | null>();

  function renderRoom(
    room: RoomEvaluation,
    { closeSearch }: ListSearch
  ): ReactElement {
    const { onSelectPoint } = roomProps;
    const { roomName, target, verdict } = room;
    const isOpen = roomName === openRoomName;
    return (
      <View style={styles.room}>
        <ListRow
          title={roomName ?? 'No room'}
          subtitle={joinDetails(formatPointCount(room), target?.label)}
          trailing={
            <>
              {verdict && <VerdictBadge verdict={verdict} />}
              <Icon
                glyph={isOpen ? ChevronUp : ChevronDown}
                color="control"
                size={18}
              />
            </>
          }
          isExpanded={isOpen}
          onPress={() => setOpenRoomName(isOpen ? undefined : roomName)}
        />
        {isOpen && (
          <RoomResult
            {...roomProps}
            room={room}
            onSelectPoint={
              onSelectPoint &&
              (point => closeSearch(() => onSelectPoint(point)))
            }
          />
        )}
      </View>
    );
  }

  if (rooms.length > 1) {
    return (
      <Section title="Rooms">
        <SearchableList
          title="Rooms"
          searchPlaceholder="Name"
          getKey={room => room.roomName ?? ''}
          getSearchText={room => room.roomName ?? ''}
          items={sort(
            rooms,
            room => room.verdict !== 'notMet',
            room => room.roomName === null
          )}
          renderRow={renderRoom}
        />
      </Section>
    );
  }
  const room = rooms.at(0);
  return room ? (
    <Section title={joinDetails(room.roomName, formatPointCount(room))}>
      <RoomResult
        {...roomProps}
        room={room}
        isSurveyResult={basis === 'pointMeasurements'}
      />
    </Section>
  ) : null;
}

const styles = StyleSheet.create({
  room: { gap: SPACING.s },
});
