// Calibration: the live value beside the value of a reference meter.
import { useEffect, type ReactElement } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { HeadlineCard } from '../../components/common/HeadlineCard';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { FormField } from '../../components/form/FormField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { BlockReasonNotice } from '../../components/recording/BlockReasonNotice';
import { HeadlineValue } from '../../components/signal/HeadlineValue';
import { ReferenceGauge } from '../../components/signal/ReferenceGauge';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { joinDetails } from '../../helpers/formatNumber';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useIsVisible } from '../../hooks/common/useIsVisible';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import type { StackScreenProps } from '../../navigation/routes';
import { describeCalibration } from '../../services/recording/calibration/calibrationLabel';

const INSTRUCTIONS = {
  light:
    'Lay this phone face up beside a lux meter, under steady light and clear of your own shadow. Then type the meter’s value.',
  sound:
    'Hold this phone’s microphone beside a sound level meter in a steady noise, such as a fan. Then type the meter’s value.',
};

const formSchema = z.object({
  reference: z.string().trim().min(1, 'Enter the value on the meter.'),
});

export function CalibrationScreen({
  route,
}: StackScreenProps<'Calibration'>): ReactElement {
  const { signalType } = route.params;
  const { calibrator, calibrationStore, settingsStore, platform } =
    useServices();
  const { formatQuantity, getUnitSymbol } = useFormatter();
  const showToast = useToast();
  const settings = useStore(settingsStore);
  const { uncalibratedMeasurement, blockReason } = useStore(calibrationStore);
  const isVisible = useIsVisible();
  useEffect(
    () => (isVisible ? calibrator.startLiveValue(signalType) : undefined),
    [calibrator, signalType, isVisible]
  );

  const form = useValidatedForm(
    formSchema,
    { reference: '' },
    ({ reference }) => {
      calibrator.applyReference(signalType, reference);
      showToast({
        tone: 'success',
        text: 'Calibration saved. It applies to new surveys.',
      });
    }
  );

  const uncalibratedValue = uncalibratedMeasurement?.value ?? null;
  const value =
    uncalibratedValue === null
      ? null
      : calibrator.getCalibratedValue(signalType, uncalibratedValue);
  const isCalibrated =
    (signalType === 'light'
      ? settings.lightCalibrationFactor
      : settings.soundCalibrationOffsetDb) !== null;
  const lightSensor = signalType === 'light' ? platform.lightSource : null;

  return (
    <ScrollScreen>
      <HeadlineCard>
        <HeadlineValue
          metric={signalType}
          title="This phone reads"
          value={value}
          readingStatus={uncalibratedMeasurement?.readingStatus}
        />
        <AppText variant="secondary" color="headlineText">
          {joinDetails(
            describeCalibration(signalType, settings),
            isCalibrated &&
              `Uncalibrated ${formatQuantity(signalType, uncalibratedValue)}`
          )}
        </AppText>
        <ReferenceGauge ambientType={signalType} value={value} />
      </HeadlineCard>
      <BlockReasonNotice blockReason={blockReason} />
      <AppText color="secondaryText">{INSTRUCTIONS[signalType]}</AppText>
      <FormField
        control={form.control}
        name="reference"
        label={`Reference meter (${getUnitSymbol(signalType)})`}
        inputMode="decimal"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label="Calibrate" />
      {isCalibrated && (
        <Button
          label="Reset calibration"
          variant="plain"
          onPress={() => calibrator.resetCalibration(signalType)}
        />
      )}
      {lightSensor && (
        <AppText variant="secondary" color="secondaryText" isCentered>
          {`This sensor reads up to ${formatQuantity('light', lightSensor.maximumLux)} in steps of ${formatQuantity('light', lightSensor.resolutionLux)}.`}
        </AppText>
      )}
    </ScrollScreen>
  );
}
