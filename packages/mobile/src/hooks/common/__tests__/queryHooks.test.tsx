import { useIsFocused } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { createNanoEvents } from 'nanoevents';

import { installFakeTimers } from '../../../../test/recording';
import { ServicesContext } from '../../../context/ServicesContext';
import { ToastContext } from '../../../context/ToastContext';
import { useAction } from '../useAction';
import { useDataQuery } from '../useDataQuery';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
installFakeTimers();

const events = createNanoEvents();

function flushQueries() {
  return act(() => jest.advanceTimersByTimeAsync(10));
}

async function renderWithProviders(useHook) {
  const queryClient = new QueryClient();
  useIsFocused.mockReturnValue(true);
  const view = renderHook(useHook, {
    wrapper: ({ children }) => (
      <ServicesContext value={{ events }}>
        <QueryClientProvider client={queryClient}>
          <ToastContext value={jest.fn()}>{children}</ToastContext>
        </QueryClientProvider>
      </ServicesContext>
    ),
  });
  await flushQueries();
  return view;
}

function renderDataQuery(loadData) {
  return renderWithProviders(function useSurveys() {
    return useDataQuery(['surveys'], loadData, 'surveysChanged').data;
  });
}

async function emitChange() {
  act(() => events.emit('surveysChanged'));
  await flushQueries();
}

test('an action ignores a second run while the first is pending', async () => {
  const operation = jest.fn().mockResolvedValue();
  const { result } = await renderWithProviders(function useOperation() {
    return useAction(operation);
  });

  result.current.run();
  result.current.run();
  await flushQueries();

  expect(operation).toHaveBeenCalledTimes(1);
});

test('a change during the first load of a query replaces that load', async () => {
  const loadData = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue('changed');
  const { result } = await renderDataQuery(loadData);

  await emitChange();

  expect(result.current).toBe('changed');
});

test('two users of one query share the load after a change', async () => {
  const loadData = jest.fn().mockResolvedValue([]);
  await renderWithProviders(function useSurveysTwice() {
    useDataQuery(['surveys'], loadData, 'surveysChanged');
    useDataQuery(['surveys'], loadData, 'surveysChanged');
  });
  loadData.mockClear();

  await emitChange();

  expect(loadData).toHaveBeenCalledTimes(1);
});

describe('after two changes, the query of a hidden screen', () => {
  const loadData = jest.fn();
  let view;

  async function setFocused(isFocused) {
    useIsFocused.mockReturnValue(isFocused);
    view.rerender();
    await flushQueries();
  }

  beforeEach(async () => {
    view = await renderDataQuery(loadData.mockResolvedValue([]));
    await setFocused(false);
    loadData.mockClear();
    await emitChange();
    await emitChange();
  });

  test('has not reloaded', () => {
    expect(loadData).not.toHaveBeenCalled();
  });

  test('reloads once when the screen is visible again', async () => {
    await setFocused(true);

    expect(loadData).toHaveBeenCalledTimes(1);
  });
});
