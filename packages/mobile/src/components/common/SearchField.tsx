// A text input that filters a list as the user types.
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import {
  RADII,
  SPACING,
  TOUCH_TARGET_PT,
  TYPOGRAPHY,
} from '../../theme/layout';
import { Icon } from './Icon';
import { TouchTarget } from './TouchTarget';

interface SearchFieldProps {
  /** Says what can be searched, such as "Name or address". */
  placeholder: string;
  query: string;
  onChange(query: string): void;
}

export function SearchField({
  placeholder,
  query,
  onChange,
}: SearchFieldProps): ReactElement {
  const { colors, colorScheme } = useDesignTokens();
  return (
    <View style={[styles.field, { backgroundColor: colors.grouped }]}>
      <Icon glyph={Search} color="secondaryText" size={18} />
      <TextInput
        role="searchbox"
        aria-label="Search"
        value={query}
        onChangeText={onChange}
        placeholder={placeholder}
        placeholderTextColor={colors.secondaryText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        keyboardAppearance={colorScheme}
        style={[styles.input, { color: colors.text }]}
      />
      {query !== '' && (
        <TouchTarget
          aria-label="Clear search"
          onPress={() => onChange('')}
          style={styles.clearButton}
        >
          <Icon glyph={CircleX} color="secondaryText" size={18} />
        </TouchTarget>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.m,
    borderRadius: RADII.m,
  },
  input: {
    ...TYPOGRAPHY.list,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_PT,
    padding: SPACING.s,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clearButton: { alignItems: 'center' },
});
