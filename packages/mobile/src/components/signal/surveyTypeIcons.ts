// The icon of each survey type.
import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Route from 'lucide-react-native/icons/route';
import Sun from 'lucide-react-native/icons/sun';
import Wifi from 'lucide-react-native/icons/wifi';

import type { SurveyType } from '../../models/survey';

export const SURVEY_TYPE_ICONS: Record<SurveyType, LucideIcon> = {
  cellular: RadioTower,
  wifi: Wifi,
  ble: Bluetooth,
  sound: AudioLines,
  light: Sun,
  background: Route,
};
