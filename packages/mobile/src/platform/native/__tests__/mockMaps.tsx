// Replaces react-native-maps with host components and recorded commands.
import { Component, createElement } from 'react';

export const PROVIDER_GOOGLE = 'google';
export const Circle = 'Circle';
export const Marker = 'Marker';
export const Polygon = 'Polygon';
export const Polyline = 'Polyline';

export const mapCommands = {
  animateToRegion: jest.fn(),
  animateCamera: jest.fn(),
  getMapBoundaries: jest.fn(),
  getCamera: jest.fn(),
  takeSnapshot: jest.fn(),
};

export default class MapView extends Component {
  animateToRegion = mapCommands.animateToRegion;
  animateCamera = mapCommands.animateCamera;
  getMapBoundaries = mapCommands.getMapBoundaries;
  getCamera = mapCommands.getCamera;
  takeSnapshot = mapCommands.takeSnapshot;

  render() {
    return createElement('MapView', { ...this.props, testID: 'map-view' });
  }
}
