// A labelled text input of a form, with its error under it.
import { useState, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { RADII, SPACING, TYPOGRAPHY } from '../../theme/layout';
import { AppText } from '../common/AppText';

interface FormFieldProps<
  Input extends FieldValues,
  Output,
> extends TextInputProps {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  label: string;
  hint?: string;
}

export function FormField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: FormFieldProps<Input, Output>): ReactElement {
  const { colors, colorScheme } = useDesignTokens();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const errorMessage = fieldState.error?.message;
  const note = errorMessage ?? hint;
  const validBorderColor = isFocused ? colors.primaryText : colors.border;
  return (
    <View style={styles.field}>
      <AppText variant="secondary">{label}</AppText>
      <TextInput
        ref={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.secondaryText}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          { color: colors.text, backgroundColor: colors.grouped },
          { borderColor: errorMessage ? colors.errorText : validBorderColor },
        ]}
        {...inputProps}
      />
      {note !== undefined && (
        <AppText
          accessibilityLiveRegion="polite"
          variant="secondary"
          color={errorMessage ? 'errorText' : 'secondaryText'}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: {
    ...TYPOGRAPHY.list,
    minHeight: 50,
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.s,
    borderWidth: 1.5,
    borderRadius: RADII.m,
  },
  multilineInput: { height: 120, textAlignVertical: 'top' },
});
