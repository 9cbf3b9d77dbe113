import { Alert } from 'react-native';

import { showConfirmation } from '../showConfirmation';

function openAlert() {
  const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation();
  const result = showConfirmation({
    title: 'Discard survey?',
    message: 'Its readings will be deleted.',
    confirmLabel: 'Discard',
    isDestructive: true,
  });
  const [, , buttons, options] = alertSpy.mock.lastCall;
  return { result, buttons, options };
}

test.each([
  ['Discard', true],
  ['Cancel', false],
])('%s resolves to %s', async (label, expected) => {
  const { result, buttons } = openAlert();
  buttons.find(button => button.text === label).onPress();
  expect(await result).toBe(expected);
});

test('dismissal resolves to false', async () => {
  const { result, options } = openAlert();
  options.onDismiss();
  expect(await result).toBe(false);
});

test('marks a destructive confirmation', () => {
  expect(openAlert().buttons.map(button => button.style)).toEqual([
    'cancel',
    'destructive',
  ]);
});
