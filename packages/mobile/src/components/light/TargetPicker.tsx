// Chooses a preset lighting target, or enters a custom one.
import { useState, type ReactElement } from 'react';

import { formatRatio, joinDetails } from '../../helpers/formatNumber';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useSetting } from '../../hooks/common/useSetting';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import type { LightTarget } from '../../models/lightTarget';
import {
  createCustomTargetSchema,
  CUSTOM_TARGET_LABEL,
  getCustomTargetFields,
} from '../../signals/light/customLightTarget';
import { SelectableCard } from '../common/SelectableCard';
import { FormField } from '../form/FormField';
import { FormSheet } from '../form/FormSheet';
import { SubmitButton } from '../form/SubmitButton';

interface TargetPickerProps {
  target: LightTarget;
  presets: LightTarget[];
  onChange(target: LightTarget): void;
  onClose(): void;
}

export function TargetPicker({
  target,
  presets,
  onChange,
  onClose,
}: TargetPickerProps): ReactElement {
  const { formatQuantity, getUnitSymbol } = useFormatter();
  const [lightUnit] = useSetting('lightUnit');
  const [isCustom, setIsCustom] = useState(false);
  const form = useValidatedForm(
    createCustomTargetSchema(lightUnit),
    getCustomTargetFields(target, lightUnit),
    onChange
  );
  const unit = getUnitSymbol('light');

  return (
    <FormSheet
      title={isCustom ? CUSTOM_TARGET_LABEL : 'Compare with'}
      form={form}
      onClose={onClose}
    >
      {isCustom ? (
        <>
          <FormField
            control={form.control}
            name="meanLevel"
            label={`Mean (${unit})`}
            inputMode="decimal"
          />
          <FormField
            control={form.control}
            name="minLevel"
            label={`Minimum (${unit})`}
            hint="Optional."
            inputMode="decimal"
          />
          <FormField
            control={form.control}
            name="minUniformity"
            label="Uniformity U0"
            hint="Optional, from 0 to 1."
            inputMode="decimal"
          />
          <SubmitButton form={form} label="Use this target" />
        </>
      ) : (
        <>
          <SelectableCard
            title={CUSTOM_TARGET_LABEL}
            description="Enter your own limits"
            isSelected={target.label === CUSTOM_TARGET_LABEL}
            onPress={() => setIsCustom(true)}
          />
          {presets.map(preset => (
            <SelectableCard
              key={preset.label}
              title={preset.label}
              description={joinDetails(
                `Mean ${formatQuantity('light', preset.meanLux)}`,
                preset.minLux !== null &&
                  `Min ${formatQuantity('light', preset.minLux)} · After EN 13201-2`,
                preset.minUniformity !== null &&
                  `U0 ${formatRatio(preset.minUniformity)} · After EN 12464-1`
              )}
              isSelected={preset.label === target.label}
              onPress={() => onChange(preset)}
            />
          ))}
        </>
      )}
    </FormSheet>
  );
}
