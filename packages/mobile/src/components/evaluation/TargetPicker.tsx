// Chooses a preset target, or enters a custom one.
import type { Metric } from '@wavetrail/shared';
import { sort } from 'd3-array';
import { useState, type ReactElement } from 'react';

import { joinDetails } from '../../helpers/formatNumber';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useSetting } from '../../hooks/common/useSetting';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import {
  CUSTOM_TARGET_LABEL,
  isSameTarget,
  type Target,
} from '../../models/target';
import { createCustomTargetForm } from '../../signals/evaluation/customTargetForm';
import { describeTargetLimits } from '../../signals/evaluation/targetLabels';
import { isStreetClass } from '../../signals/light/lightTargets';
import type { TargetPreset } from '../../signals/SignalDefinition';
import { getDefinitionOfMetric } from '../../signals/signalDefinitions';
import { Button } from '../common/Button';
import { SelectableCard } from '../common/SelectableCard';
import { SwitchRow } from '../common/SwitchRow';
import { FormField } from '../form/FormField';
import { FormSheet } from '../form/FormSheet';
import { SubmitButton } from '../form/SubmitButton';

export interface TargetSelection {
  /** The signal type's primary metric. */
  metric: Metric;
  target: Target | null;
  /** Lists the indoor presets first. */
  isForRoom?: boolean;
  onChange(target: Target | null): void;
}

interface TargetPickerProps extends TargetSelection {
  onClose(): void;
}

export function TargetPicker({
  metric,
  target,
  isForRoom = false,
  onChange,
  onClose,
}: TargetPickerProps): ReactElement {
  const formatter = useFormatter();
  const [lightUnit] = useSetting('lightUnit');
  const { targets, hasCarriers } = getDefinitionOfMetric(metric);
  const presets = sort(
    targets.presets,
    preset => isForRoom && isStreetClass(preset.target)
  );
  const [isCustom, setIsCustom] = useState(presets.length === 0);
  const [isLteRequired, setIsLteRequired] = useState(
    target?.kind === 'minimum' && target.isLteRequired
  );
  const { fields, schema, defaultTexts } = createCustomTargetForm(
    target,
    metric,
    lightUnit
  );
  const form = useValidatedForm(schema, defaultTexts, custom =>
    onChange(custom.kind === 'minimum' ? { ...custom, isLteRequired } : custom)
  );

  function renderPreset(preset: TargetPreset): ReactElement {
    return (
      <SelectableCard
        key={preset.target.label}
        title={preset.target.label}
        description={joinDetails(
          describeTargetLimits(preset.target, metric, formatter),
          preset.standard && `After ${preset.standard}`
        )}
        isSelected={isSameTarget(preset.target, target)}
        onPress={() => onChange(preset.target)}
      />
    );
  }

  return (
    <FormSheet
      title={isCustom ? CUSTOM_TARGET_LABEL : 'Target'}
      form={form}
      onClose={onClose}
    >
      {isCustom ? (
        <>
          {fields.map(field => (
            <FormField
              key={field.name}
              {...field}
              control={form.control}
              inputMode="decimal"
            />
          ))}
          {hasCarriers && (
            <SwitchRow
              title="Require LTE or 5G"
              subtitle="2G and 3G then fall short at any level"
              isOn={isLteRequired}
              onChange={setIsLteRequired}
            />
          )}
          <SubmitButton form={form} label="Use this target" />
          {target && !targets.defaultTarget && (
            <Button
              label="Remove target"
              variant="plain"
              onPress={() => onChange(null)}
            />
          )}
        </>
      ) : (
        <>
          {presets.map(renderPreset)}
          <SelectableCard
            title={CUSTOM_TARGET_LABEL}
            description="Enter your own limits"
            isSelected={target?.label === CUSTOM_TARGET_LABEL}
            onPress={() => setIsCustom(true)}
          />
        </>
      )}
    </FormSheet>
  );
}
