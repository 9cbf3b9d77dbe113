// A row that opens the serving cell and its neighbours at the replay's time.
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useState, type ReactElement } from 'react';

import { formatCount, joinDetails } from '../../helpers/formatNumber';
import { formatTimeWithSeconds } from '../../helpers/formatTime';
import { useReplayReading } from '../../hooks/replay/useReplayReading';
import { describeBand, getBand } from '../../signals/cellular/band';
import { getNetworkClass } from '../../signals/valueClasses';
import { Icon } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import type { ReplayView } from '../signal/SignalViews';
import { CellDetailSection } from './CellDetailSection';

export function ReplayCellDetails({
  points,
  replayStore,
}: ReplayView): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  const reading = useReplayReading(points, replayStore);
  if (reading?.type !== 'cellular') {
    return null;
  }
  const { cellDetail } = reading;
  const band = getBand(cellDetail);
  const neighborCount = cellDetail.neighborCells.length;
  return (
    <>
      <ListGroup isInset>
        <ListRow
          icon={RadioTower}
          title={`Cell at ${formatTimeWithSeconds(reading.t)}`}
          subtitle={joinDetails(
            band ? describeBand(band) : getNetworkClass(cellDetail).label,
            neighborCount > 0 && formatCount(neighborCount, 'neighbour')
          )}
          trailing={
            <Icon
              glyph={isExpanded ? ChevronUp : ChevronDown}
              color="secondaryText"
              size={18}
            />
          }
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </ListGroup>
      {isExpanded && <CellDetailSection measurement={reading} />}
    </>
  );
}
