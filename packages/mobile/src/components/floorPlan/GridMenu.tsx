// Chooses a room and the density of its measuring grid.
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Grip from 'lucide-react-native/icons/grip';
import { useState, type ReactElement } from 'react';

import { formatCount } from '../../helpers/formatNumber';
import type { PlannedPoint, Room } from '../../models/floorPlan';
import { listGridPoints } from '../../services/floorPlan/plannedPoints';
import { AppText } from '../common/AppText';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { ModalSheet } from '../common/ModalSheet';
import { SelectableCard } from '../common/SelectableCard';

const DENSITIES = [
  { density: 'quick', title: 'Quick (3 × 3)', icon: Grip },
  { density: 'standard', title: 'EN 12464-1 spacing', icon: Grid3x3 },
] as const;

interface GridMenuProps {
  /** At least one. The last is the newest. */
  rooms: Room[];
  onSelect(room: Room, points: PlannedPoint[]): void;
  onClose(): void;
}

export function GridMenu({
  rooms,
  onSelect,
  onClose,
}: GridMenuProps): ReactElement {
  const [room, setRoom] = useState(rooms[rooms.length - 1]);
  return (
    <ModalSheet title="Measuring grid" onClose={onClose}>
      <AppText color="secondaryText">
        Wavetrail spreads points evenly over the room, clear of the walls, and
        leads you from one to the next.
      </AppText>
      {rooms.length > 1 &&
        rooms.map(option => (
          <SelectableCard
            key={option.name}
            title={option.name}
            isSelected={option.name === room.name}
            onPress={() => setRoom(option)}
          />
        ))}
      <ListGroup isInset>
        {DENSITIES.map(({ density, title, icon }) => {
          const points = listGridPoints(room, rooms, density);
          return (
            <ListRow
              key={density}
              icon={icon}
              title={title}
              subtitle={formatCount(points.length, 'point')}
              hasChevron
              onPress={() => onSelect(room, points)}
            />
          );
        })}
      </ListGroup>
    </ModalSheet>
  );
}
