// Renders the whole app on a test platform, under Jest's fake timers.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { AppState, View } from 'react-native';

import { App } from '../App';
import { getBoundsAround } from '../src/helpers/geometry';
import { createServices } from '../src/services/createServices';
import { createTestPlatform } from './createTestPlatform';
import { ORIGIN } from './factories';
import { storeSurvey } from './storage';

const VIEWPORT = { bounds: getBoundsAround(ORIGIN, 1000), widthPt: 390 };
const LAYOUT_EVENT = {
  nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } },
  persist() {},
};

/** Shows 2 km around ORIGIN, and exposes its props through the test id "map". */
function MapCanvas({ isActive, ...props }) {
  const { onViewportChange } = props;
  useEffect(() => onViewportChange?.(VIEWPORT), [onViewportChange]);
  return isActive ? <View testID="map" {...props} /> : null;
}

const laidOutViews = new WeakSet();

/** Lets queries and writes finish, and gives new views a layout as a phone would. */
export async function flushUpdates() {
  for (let pass = 0; pass < 4; pass += 1) {
    await act(() => jest.advanceTimersByTimeAsync(20));
    const views = screen.UNSAFE_root.findAll(
      node =>
        node.type === 'View' && node.props.onLayout && !laidOutViews.has(node)
    );
    act(() => {
      for (const view of views) {
        laidOutViews.add(view);
        view.props.onLayout(LAYOUT_EVENT);
      }
    });
  }
}

export function createTestServices(platformOverrides = {}) {
  const services = createServices(
    createTestPlatform({ MapCanvas, ...platformOverrides })
  );
  services.settingsStore.setState({ hasCompletedOnboarding: true });
  return services;
}

export async function renderApp(services = createTestServices()) {
  AppState.currentState = 'active';
  await services.startServices();
  render(<App services={services} />);
  await flushUpdates();
  return services;
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await flushUpdates();
}

/** Renders the app on Map, with one saved survey of `readings`. */
export async function openMap(readings, platformOverrides = {}) {
  const services = createTestServices(platformOverrides);
  await storeSurvey(services.database, readings);
  await renderApp(services);
  await flushUpdates();
  return services;
}

/** Renders the app, and opens the saved survey `name` from Archive. */
export async function openSurveyDetail(services, name = /Harbour walk/) {
  await renderApp(services);
  await pressControl(/Archive/);
  await pressControl(name);
}

export function getMapProps() {
  return screen.getByTestId('map').props;
}

export async function pressMap(coordinate = ORIGIN) {
  act(() => getMapProps().onPress(coordinate));
  await flushUpdates();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function setAppState(state) {
  AppState.currentState = state;
  act(() => {
    for (const [, listener] of AppState.addEventListener.mock.calls) {
      listener(state);
    }
  });
  await flushUpdates();
}

/** Delays every query and write until the returned function is called. */
export function lockDatabase(database) {
  let releaseLock;
  const lock = new Promise(resolve => {
    releaseLock = resolve;
  });
  database.runTransaction(() => lock);
  return async () => {
    releaseLock();
    await flushUpdates();
  };
}
