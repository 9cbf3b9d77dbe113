// Rules that the app and the server both apply.
export * from './boundingBox';
export * from './CarrierDirectory';
export * from './daylightPeriod';
export * from './heatCells';
export * from './heatGrid';
export * from './heatSamples';
export * from './metrics';
export * from './signalTypes';
export * from './uploadBounds';
export * from './zoomLevel';
export * from './api/accounts';
export * from './api/community';
export * from './api/errors';
export * from './api/fleets';
export * from './api/fleetUploads';
export * from './api/heat';
