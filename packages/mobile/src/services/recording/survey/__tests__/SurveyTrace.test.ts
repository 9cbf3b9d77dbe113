import {
  createCellularReading,
  createNoServiceReading,
  createSurvey,
  ORIGIN,
} from '../../../../../test/factories';
import { offsetCoordinate } from '../../../../helpers/geometry';
import { SurveyTrace } from '../SurveyTrace';

function createTrace(readingCount) {
  const trace = new SurveyTrace(createSurvey());
  for (let t = 0; t < readingCount; t += 1) {
    trace.addReading(createCellularReading({ id: String(t), t }));
  }
  return trace;
}

function listSegmentTimes(trace) {
  const { closedPathSegments, openPathSegment } = trace.getState();
  return [...closedPathSegments, openPathSegment].map(({ points }) =>
    points.map(({ t }) => t)
  );
}

it('charts the last 120 measurements', () => {
  const { chartPoints } = createTrace(150).getState();

  expect(chartPoints).toHaveLength(120);
  expect(chartPoints[0].t).toBe(30);
});

it('splits a long path into bounded segments that share their end points', () => {
  const ranges = listSegmentTimes(createTrace(250)).map(times => [
    times[0],
    times.at(-1),
  ]);

  expect(ranges).toEqual([
    [0, 99],
    [99, 198],
    [198, 249],
  ]);
});

it('replaces only the open segment for a new reading', () => {
  const trace = createTrace(150);
  const before = trace.getState();
  trace.addReading(createCellularReading({ t: 150 }));
  const after = trace.getState();

  expect(after.closedPathSegments).toBe(before.closedPathSegments);
  expect(after.openPathSegment.points).toHaveLength(
    before.openPathSegment.points.length + 1
  );
});

it('leaves one gap in the path for a run of unsaved samples', () => {
  const trace = createTrace(2);
  trace.addUnsavedSample(null);
  trace.addUnsavedSample(null);
  trace.addReading(createCellularReading({ t: 4 }));

  expect(listSegmentTimes(trace)).toEqual([[0, 1], [4]]);
});

it('puts a late reading in time order', () => {
  const trace = createTrace(1);
  trace.addReading(createCellularReading({ t: 10, readingStatus: 'stale' }));
  trace.addReading(createCellularReading({ t: 8 }));

  expect(listSegmentTimes(trace)).toEqual([[0, 8, 10]]);
});

it('keeps running statistics of the saved values', () => {
  const trace = new SurveyTrace(createSurvey());
  trace.addReading(createCellularReading({ value: -80 }));
  trace.addReading(createCellularReading({ value: -100 }));

  expect(trace.getState().statistics).toEqual({
    min: -100,
    mean: -90,
    max: -80,
    isSaturated: false,
    count: 2,
  });
});

it.each([
  ['stale', createCellularReading({ readingStatus: 'stale' })],
  ['no-service', createNoServiceReading()],
])('keeps a %s reading out of the statistics', (_name, reading) => {
  const trace = new SurveyTrace(createSurvey());
  trace.addReading(reading);

  expect(trace.getState().statistics).toBeNull();
});

it('keeps an unsaved sample out of the statistics', () => {
  const trace = new SurveyTrace(createSurvey());
  trace.addUnsavedSample(createCellularReading());

  expect(trace.getState().statistics).toBeNull();
});

it('counts a point that two segments share once when following', () => {
  const trace = createTrace(250);
  const values = new Map(
    Array.from({ length: 250 }, (_, index) => [String(index), -70])
  );
  trace.followSource(
    { kind: 'transmitter', transmitterId: 'A', name: null },
    values
  );

  expect(trace.getState().statistics.count).toBe(250);
});

it('charts a change of serving cell as a handover only without a gap before it', () => {
  const trace = new SurveyTrace(createSurvey());
  for (const t of [0, 1000, 600_000]) {
    trace.addReading(
      createCellularReading({ t, cellDetail: { cellId: String(t) } })
    );
  }

  expect(trace.getState().chartPoints.map(point => point.isHandover)).toEqual([
    false,
    true,
    false,
  ]);
});

it('leaves a pause out of the distance when a transmitter is followed during it', () => {
  const trace = createTrace(1);
  trace.addGap();
  trace.followSource(
    { kind: 'transmitter', transmitterId: 'A', name: null },
    new Map()
  );
  trace.addReading(
    createCellularReading({ t: 5000, ...offsetCoordinate(ORIGIN, 100, 0) })
  );

  expect(trace.getState().distanceM).toBe(0);
});
