// The calibration state of the light sensor and the microphone.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { describeCalibration } from '../../signals/calibrationLabel';
import {
  getSurveyTypeLabel,
  SIGNAL_DEFINITIONS,
} from '../../signals/signalDefinitions';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { SURVEY_TYPE_ICONS } from '../signal/surveyTypeIcons';

export function CalibrationSettings(): ReactElement {
  const { platform, settingsStore } = useServices();
  const navigation = useNavigation();
  const settings = useStore(settingsStore);
  const sources = { light: platform.lightSource, sound: platform.soundSource };
  return (
    <Section title="Calibration">
      <ListGroup isInset>
        {(['light', 'sound'] as const).map(signalType => (
          <ListRow
            key={signalType}
            icon={SURVEY_TYPE_ICONS[signalType]}
            title={getSurveyTypeLabel(signalType)}
            {...(sources[signalType]
              ? {
                  value: describeCalibration(
                    SIGNAL_DEFINITIONS[signalType].calibration,
                    settings,
                    platform
                  ),
                  hasChevron: true,
                  onPress: () =>
                    navigation.navigate('Calibration', { signalType }),
                }
              : { subtitle: 'Not available on this device' })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
