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
import { TiltIndicator } from '../../components/light/TiltIndicator';
import { BlockReasonNotice } from '../../components/recording/BlockReasonNotice';
import { HeadlineValue } from '../../components/signal/HeadlineValue';
import { ReferenceGauge } from '../../components/signal/ReferenceGauge';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { joinDetails } from '../../helpers/formatNumber';
import { useConfirmedAction } from '../../hooks/common/useAction';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useIsVisible } from '../../hooks/common/useIsVisible';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import type { StackScreenProps } from '../../navigation/routes';
import { describeCalibration } from '../../signals/calibrationLabel';
import { SIGNAL_DEFINITIONS } from '../../signals/signalDefinitions';

const formSchema = z.object({
  reference: z.string().trim().min(1, 'Enter the value on the meter.'),
});

export function CalibrationScreen({
  route,
}: StackScreenProps<'Calibration'>): ReactElement {
  const { signalType } = route.params;
  const { calibration } = SIGNAL_DEFINITIONS[signalType];
  const {
    calibrator,
    calibrationStore,
    lightMeterStore,
    settingsStore,
    platform,
  } = useServices();
  const formatter = useFormatter();
  const { formatQuantity, getUnitSymbol } = formatter;
  const showToast = useToast();
  const settings = useStore(settingsStore);
  const { uncalibratedMeasurement, blockReason } = useStore(calibrationStore);
  const { gravity, tiltDegrees } = useStore(lightMeterStore);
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

  const reset = useConfirmedAction(
    {
      title: 'Reset the calibration?',
      message:
        'New surveys will be uncalibrated until you calibrate with a meter again. Saved surveys keep theirs.',
      confirmLabel: 'Reset',
      isDestructive: true,
    },
    async () => calibrator.resetCalibration(signalType)
  );

  const uncalibratedValue = uncalibratedMeasurement?.value ?? null;
  const value =
    uncalibratedValue === null
      ? null
      : calibrator.getCalibratedValue(signalType, uncalibratedValue);
  const isCalibrated = settings[calibration.field] !== null;
  const sensorDescription = calibration.describeSensor?.(platform, formatter);

  return (
    <ScrollScreen>
      <HeadlineCard>
        <HeadlineValue
          metric={signalType}
          title="This phone reads"
          value={value}
          readingStatus={uncalibratedMeasurement?.readingStatus}
        >
          {signalType === 'light' && gravity && tiltDegrees !== null && (
            <TiltIndicator gravity={gravity} tiltDegrees={tiltDegrees} />
          )}
        </HeadlineValue>
        <AppText variant="secondary" color="headlineText">
          {joinDetails(
            describeCalibration(calibration, settings, platform),
            isCalibrated &&
              `Uncalibrated ${formatQuantity(signalType, uncalibratedValue)}`
          )}
        </AppText>
        <ReferenceGauge ambientType={signalType} value={value} />
      </HeadlineCard>
      <BlockReasonNotice blockReason={blockReason} />
      <AppText color="secondaryText">{calibration.instructions}</AppText>
      <FormField
        control={form.control}
        name="reference"
        label={`Reference meter (${getUnitSymbol(signalType)})`}
        inputMode="decimal"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label="Calibrate" />
      {isCalibrated && (
        <Button label="Reset calibration" variant="plain" onPress={reset.run} />
      )}
      {sensorDescription && (
        <AppText variant="secondary" color="secondaryText" isCentered>
          {sensorDescription}
        </AppText>
      )}
    </ScrollScreen>
  );
}
