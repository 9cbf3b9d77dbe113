import { createSurvey } from '../../../../test/factories';
import {
  EMPTY_ARCHIVE_FILTER,
  filterSurveys,
  groupSurveysByDay,
} from '../archiveFilter';

const surveys = [
  new Date(2026, 2, 9, 23, 59),
  new Date(2026, 2, 10, 0, 0),
  new Date(2026, 2, 11, 0, 0),
  new Date(2026, 2, 11, 23, 59),
  new Date(2026, 2, 12, 0, 0),
].map(date => createSurvey({ startedAt: date.getTime() }));

test('a date range includes the whole of its first and last local days', () => {
  const filter = {
    surveyType: null,
    firstDate: new Date(2026, 2, 10, 15),
    lastDate: new Date(2026, 2, 11, 9),
  };

  expect(filterSurveys(surveys, filter)).toEqual(surveys.slice(1, 4));
});

test('the cellular filter includes background surveys', () => {
  const background = createSurvey({ signalType: 'background' });
  const filter = { ...EMPTY_ARCHIVE_FILTER, surveyType: 'cellular' };

  expect(
    filterSurveys([background, createSurvey({ signalType: 'wifi' })], filter)
  ).toEqual([background]);
});

test('surveys are grouped by local day', () => {
  expect(
    groupSurveysByDay(surveys).map(section => section.data.length)
  ).toEqual([1, 1, 2, 1]);
});
