// The system date picker. It is open for as long as it is mounted.

export interface DatePickerProps {
  title: string;
  initialDate: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  colorScheme: 'light' | 'dark';
  onSelect(date: Date): void;
  onDismiss(): void;
}
