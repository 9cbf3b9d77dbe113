import BottomSheet from '@gorhom/bottom-sheet';
import { act, render, screen } from '@testing-library/react-native';

import { MapSheetLayout } from '../MapSheetLayout';

// Like a sheet whose animated reactions never run, the mock does not move.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('../../../context/DesignTokensContext', () => ({
  useDesignTokens: () => ({ colors: {} }),
}));
jest.useFakeTimers();

function renderSheet() {
  render(<MapSheetLayout renderMap={() => null} summary={null} />);
  const { instance, props } = screen.UNSAFE_getByType(BottomSheet);
  return { ...props, snapToIndex: jest.spyOn(instance, 'snapToIndex') };
}

test('snaps a sheet that mounted off screen to its resting index', () => {
  const { index, snapToIndex } = renderSheet();
  act(() => jest.advanceTimersByTime(1000));
  expect(snapToIndex).toHaveBeenCalledWith(index);
});

test('snaps a sheet that a layout left between two snap points', () => {
  const { animatedIndex, index, snapToIndex } = renderSheet();
  animatedIndex.set(0.4);
  act(() => jest.advanceTimersByTime(1000));
  expect(snapToIndex).toHaveBeenCalledWith(index);
});

test('does not snap a sheet that is at a snap point', () => {
  const { animatedIndex, snapToIndex } = renderSheet();
  animatedIndex.set(0);
  act(() => jest.advanceTimersByTime(1000));
  expect(snapToIndex).not.toHaveBeenCalled();
});
