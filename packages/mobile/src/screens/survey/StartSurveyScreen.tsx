// Start Survey: the choice of signal type, target, name, and interval or floor plan.
import {
  SIGNAL_TYPES,
  surveyNameSchema,
  getPrimaryMetric,
  type SignalType,
} from '@wavetrail/shared';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';

import { BottomBar } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { ListGroup } from '../../components/common/ListGroup';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { Section } from '../../components/common/Section';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { SelectableCard } from '../../components/common/SelectableCard';
import { SliderRow } from '../../components/common/SliderRow';
import { TargetPanel } from '../../components/evaluation/TargetPanel';
import { FloorPlanSection } from '../../components/floorPlan/FloorPlanSection';
import { FormField } from '../../components/form/FormField';
import { BlockReasonNotice } from '../../components/recording/BlockReasonNotice';
import { SURVEY_TYPE_ICONS } from '../../components/signal/surveyTypeIcons';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/common/useAction';
import { useDiscardGuard } from '../../hooks/common/useDiscardGuard';
import { useIsVisible } from '../../hooks/common/useIsVisible';
import { useSetting } from '../../hooks/common/useSetting';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { useDefaultTarget } from '../../hooks/evaluation/useDefaultTarget';
import { useIndoorSetup } from '../../hooks/floorPlan/useIndoorSetup';
import { useUpdateMapSelection } from '../../hooks/heatmap/useUpdateMapSelection';
import { useSystemSettings } from '../../hooks/recording/useSystemSettings';
import { BLOCK_REASON_DESCRIPTIONS } from '../../models/blockReasons';
import type { StackScreenProps } from '../../navigation/routes';
import { getIndoorLocationBlockReason } from '../../services/recording/availability/indoorAccess';
import { SIGNAL_DEFINITIONS } from '../../signals/signalDefinitions';
import { SURVEY_INTERVAL_RANGE_SEC } from '../../stores/settingsStore';

/** Quick settings switch a radio without the app leaving the foreground. */
const AVAILABILITY_POLL_MS = 2000;

/** An empty name leaves the survey its default one. */
const formSchema = z.object({
  name: z
    .string()
    .trim()
    .transform(text => text || undefined)
    .pipe(surveyNameSchema.optional()),
});

const IS_INDOOR_OPTIONS = [
  { value: false, label: 'Outdoors' },
  { value: true, label: 'Indoors' },
];

export function StartSurveyScreen({
  navigation,
  route,
}: StackScreenProps<'StartSurvey'>): ReactElement {
  const {
    surveyRecorder,
    availabilityMonitor,
    availabilityStore,
    liveSurveyStore,
  } = useServices();
  const updateMapSelection = useUpdateMapSelection();
  const availability = useStore(availabilityStore);
  const { signalBlockReasons, locationBlockReason } = availability;
  const { floorPlan = null, repeatedSurvey } = route.params;
  const [isIndoor, setIsIndoor] = useState(floorPlan !== null);
  const { openSettings, explainBlockReason } = useSystemSettings();
  const [intervalSec, setIntervalSec] = useSetting('surveyIntervalSec');
  const [preferredType, setPreferredType] = useState(route.params.signalType);
  const selectedType = [preferredType, ...SIGNAL_TYPES].find(
    type => !signalBlockReasons[type]
  );
  const shownType = selectedType ?? preferredType;
  const [target, setTarget] = useDefaultTarget(shownType);
  const indoorSetup = useIndoorSetup(shownType, repeatedSurvey);

  const isPlanMissing = isIndoor && !floorPlan;

  const isVisible = useIsVisible();
  useEffect(() => {
    if (!isVisible) {
      return;
    }
    const timer = setInterval(
      () => availabilityMonitor.refreshAvailability(),
      AVAILABILITY_POLL_MS
    );
    return () => clearInterval(timer);
  }, [availabilityMonitor, isVisible]);

  const start = useAction(async (signalType: SignalType, name?: string) => {
    const indoorOptions =
      isIndoor && floorPlan && (await indoorSetup.loadOptions(floorPlan));
    const blockReason = await surveyRecorder.startSurvey(
      signalType,
      intervalSec,
      { ...indoorOptions, name }
    );
    if (blockReason) {
      await explainBlockReason(blockReason);
    } else {
      if (!isIndoor) {
        updateMapSelection({ signalType });
      }
      // After Back, the replaced route would be the tabs.
      if (navigation.isFocused()) {
        navigation.replace('LiveSurvey');
      }
    }
  });

  const form = useValidatedForm(
    formSchema,
    { name: '' },
    ({ name }) => selectedType && start.run(selectedType, name)
  );
  const isIdle = useStore(liveSurveyStore, state => state.status === 'idle');
  useDiscardGuard(form.isDirty && isIdle && !form.isSubmitting);

  function renderOption(signalType: SignalType): ReactElement {
    const { label, description } = SIGNAL_DEFINITIONS[signalType];
    const blockReason = signalBlockReasons[signalType];
    const block = blockReason && BLOCK_REASON_DESCRIPTIONS[blockReason];
    const settingsPage = block?.settingsPage;
    return (
      <SelectableCard
        key={signalType}
        icon={SURVEY_TYPE_ICONS[signalType]}
        title={label}
        description={block?.title ?? description}
        isSelected={signalType === selectedType}
        isDisabled={block !== null}
        button={
          settingsPage && (
            <Button
              label="Settings"
              accessibilityLabel={`Open system settings for ${label}`}
              variant="plain"
              onPress={() => openSettings(settingsPage)}
            />
          )
        }
        onPress={() => setPreferredType(signalType)}
      />
    );
  }

  return (
    <>
      <ScrollScreen>
        <SegmentedControl
          title="Where"
          options={IS_INDOOR_OPTIONS}
          value={isIndoor}
          isStretched
          onChange={setIsIndoor}
        />
        <BlockReasonNotice
          blockReason={
            isIndoor
              ? getIndoorLocationBlockReason(availability, shownType)
              : locationBlockReason
          }
        />
        {isIndoor && (
          <FloorPlanSection
            floorPlan={floorPlan}
            note={
              repeatedSurvey &&
              `You’ll be led through the spots of “${repeatedSurvey.name}”.`
            }
            onChange={selectedPlan =>
              navigation.setParams({
                floorPlan: selectedPlan,
                repeatedSurvey: undefined,
              })
            }
          />
        )}
        <Section title="Signal type">{SIGNAL_TYPES.map(renderOption)}</Section>
        <Section title="Target">
          <TargetPanel
            metric={getPrimaryMetric(shownType)}
            target={isIndoor ? indoorSetup.target : target}
            isForRoom={isIndoor}
            onChange={isIndoor ? indoorSetup.setTarget : setTarget}
          />
        </Section>
        {!isIndoor && (
          <Section
            title="Time between readings"
            note="2 s suits walking and 1 s suits driving."
          >
            <ListGroup isInset>
              <SliderRow
                icon={Timer}
                title="Interval"
                range={SURVEY_INTERVAL_RANGE_SEC}
                step={1}
                value={intervalSec}
                formatValue={value => `${value} s`}
                onChange={setIntervalSec}
              />
            </ListGroup>
          </Section>
        )}
        <FormField
          control={form.control}
          name="name"
          label="Name (optional)"
          placeholder="Such as the site or the client"
          returnKeyType="done"
        />
      </ScrollScreen>
      <BottomBar>
        <Button
          label={isPlanMissing ? 'Choose a floor plan to start' : 'Start'}
          icon={Play}
          isDisabled={!selectedType || isPlanMissing}
          isPending={start.isPending}
          onPress={form.submitForm}
        />
      </BottomBar>
    </>
  );
}
