// The theme and the units.
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Milestone from 'lucide-react-native/icons/milestone';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';

import { useSetting } from '../../hooks/common/useSetting';
import type {
  DistanceUnit,
  LightUnit,
  ThemePreference,
} from '../../stores/settingsStore';
import { ListGroup } from '../common/ListGroup';
import type { Option } from '../common/OptionPicker';
import { OptionRow } from '../common/OptionRow';
import { Section } from '../common/Section';

const THEME_OPTIONS: Option<ThemePreference>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const DISTANCE_OPTIONS: Option<DistanceUnit>[] = [
  { value: 'metric', label: 'Metric', description: 'Metres and kilometres' },
  { value: 'imperial', label: 'Imperial', description: 'Feet and miles' },
];

const LIGHT_OPTIONS: Option<LightUnit>[] = [
  { value: 'lux', label: 'Lux' },
  {
    value: 'footCandle',
    label: 'Foot-candles',
    description: 'Exported files always use lux.',
  },
];

export function DisplaySettings(): ReactElement {
  const [theme, setTheme] = useSetting('themePreference');
  const [distanceUnit, setDistanceUnit] = useSetting('distanceUnit');
  const [lightUnit, setLightUnit] = useSetting('lightUnit');
  return (
    <Section title="Display">
      <ListGroup isInset>
        <OptionRow
          icon={SunMoon}
          title="Theme"
          options={THEME_OPTIONS}
          value={theme}
          onChange={setTheme}
        />
        <OptionRow
          icon={Milestone}
          title="Distance units"
          options={DISTANCE_OPTIONS}
          value={distanceUnit}
          onChange={setDistanceUnit}
        />
        <OptionRow
          icon={Lightbulb}
          title="Light units"
          options={LIGHT_OPTIONS}
          value={lightUnit}
          onChange={setLightUnit}
        />
      </ListGroup>
    </Section>
  );
}
