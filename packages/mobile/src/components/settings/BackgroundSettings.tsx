// The interval and the distance filter of background logging.
import Ruler from 'lucide-react-native/icons/ruler';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { useFormatter } from '../../hooks/common/useFormatter';
import { useSetting } from '../../hooks/common/useSetting';
import { BACKGROUND_INTERVAL_RANGE_SEC } from '../../stores/settingsStore';
import { ListGroup } from '../common/ListGroup';
import { OptionRow } from '../common/OptionRow';
import { Section } from '../common/Section';
import { SliderRow } from '../common/SliderRow';

const DISTANCE_FILTERS_M = [10, 25, 50, 100, 250];

export function BackgroundSettings(): ReactElement {
  const { formatDistance } = useFormatter();
  const [intervalSec, setIntervalSec] = useSetting('backgroundIntervalSec');
  const [distanceFilterM, setDistanceFilterM] = useSetting('distanceFilterM');
  return (
    <Section
      title="Background logging"
      note="Choose 10 s for an unbroken trail by car. A reading is taken only after you have moved as far as the distance filter."
    >
      <ListGroup isInset>
        <SliderRow
          icon={Timer}
          title="Interval"
          range={BACKGROUND_INTERVAL_RANGE_SEC}
          step={5}
          value={intervalSec}
          formatValue={value => `${value} s`}
          onChange={setIntervalSec}
        />
        <OptionRow
          icon={Ruler}
          title="Distance filter"
          options={DISTANCE_FILTERS_M.map(value => ({
            value,
            label: formatDistance(value),
          }))}
          value={distanceFilterM}
          onChange={setDistanceFilterM}
        />
      </ListGroup>
    </Section>
  );
}
