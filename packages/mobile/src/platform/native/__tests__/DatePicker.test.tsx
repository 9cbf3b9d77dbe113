import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from '../DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date(2026, 4, 20);
const props = {
  title: 'From',
  initialDate: new Date(2026, 4, 1),
  colorScheme: 'dark',
  onSelect: jest.fn(),
  onDismiss: jest.fn(),
};

function renderPicker(system) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', system);
  render(<DatePicker {...props} />);
}

describe('on iOS', () => {
  beforeEach(() => {
    renderPicker('ios');
    fireEvent(
      screen.UNSAFE_getByType('DateTimePicker'),
      'valueChange',
      {},
      SELECTED_DATE
    );
  });

  test('Done reports the selected day', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(props.onSelect.mock.calls).toEqual([[SELECTED_DATE]]);
  });

  test('Cancel discards the selected day', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    expect(props.onDismiss).toHaveBeenCalled();
    expect(props.onSelect).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  beforeEach(() => renderPicker('android'));

  test('a render does not open the dialog again', () => {
    screen.rerender(
      <DatePicker {...props} initialDate={new Date()} onSelect={jest.fn()} />
    );
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('reports the day to the latest onSelect', () => {
    const onSelect = jest.fn();
    screen.rerender(<DatePicker {...props} onSelect={onSelect} />);
    const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
    dialog.onValueChange({}, SELECTED_DATE);
    expect(onSelect).toHaveBeenCalledWith(SELECTED_DATE);
  });

  test('unmounting closes the dialog', () => {
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
