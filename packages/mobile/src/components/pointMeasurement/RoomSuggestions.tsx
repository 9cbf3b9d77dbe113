// The rooms that a survey already has, as chips that fill the Room field.
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePointMeasurements } from '../../hooks/pointMeasurement/usePointMeasurements';
import { groupByRoom, isSameRoom } from '../../models/room';
import { SPACING } from '../../theme/layout';
import { Chip } from '../common/Chip';

const MAX_SUGGESTION_COUNT = 8;

interface RoomSuggestionsProps {
  surveyId: string;
  /** The text in the Room field. */
  text: string;
  onSelect(roomName: string): void;
}

export function RoomSuggestions({
  surveyId,
  text,
  onSelect,
}: RoomSuggestionsProps): ReactElement | null {
  const { pointMeasurements } = usePointMeasurements(surveyId);
  const roomNames = groupByRoom(pointMeasurements).flatMap(
    ([name]) => name ?? []
  );
  const searchText = text.trim().toLowerCase();
  // A complete name hides no others, so that one tap moves a point to another room.
  const suggestions = roomNames.some(name => isSameRoom(name, searchText))
    ? roomNames
    : roomNames.filter(name => name.toLowerCase().includes(searchText));
  return suggestions.length === 0 ? null : (
    <View style={styles.chips}>
      {suggestions.slice(-MAX_SUGGESTION_COUNT).map(name => (
        <Chip
          key={name}
          icon={DoorOpen}
          label={name}
          accessibilityLabel={`Use room ${name}`}
          isActive={isSameRoom(name, searchText)}
          onPress={() => onSelect(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.s },
});
