// The iOS calendar in a modal with Cancel and Done.
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Button, Modal, Pressable, StyleSheet, Text, View } from 'react-native';

import type { DatePickerProps } from '../DatePicker';

/** The system colours of the calendar's two theme variants. */
const SYSTEM_COLORS = {
  light: { background: '#FFFFFF', label: '#000000' },
  dark: { background: '#1C1C1E', label: '#FFFFFF' },
};

export function IosDatePicker({
  title,
  initialDate,
  minimumDate,
  maximumDate,
  colorScheme,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const colors = SYSTEM_COLORS[colorScheme];
  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View style={styles.backdrop} onAccessibilityEscape={onDismiss}>
        <Pressable
          accessible={false}
          style={StyleSheet.absoluteFill}
          onPress={onDismiss}
        />
        <View style={[styles.dialog, { backgroundColor: colors.background }]}>
          <Text
            accessibilityRole="header"
            style={[styles.title, { color: colors.label }]}
          >
            {title}
          </Text>
          <DateTimePicker
            mode="date"
            display="inline"
            themeVariant={colorScheme}
            value={selectedDate}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            onValueChange={(_event, date) => setSelectedDate(date)}
          />
          <View style={styles.actions}>
            <Button title="Cancel" onPress={onDismiss} />
            <Button title="Done" onPress={() => onSelect(selectedDate)} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'rgba(0, 0, 0, 0.4)',
  },
  dialog: { borderRadius: 22, padding: 12 },
  title: { padding: 8, fontSize: 17, fontWeight: '600', textAlign: 'center' },
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
});
