import { expect, test } from 'vitest';

import {
  CarrierDirectory,
  formatNameWithCode,
  parseNameWithCode,
} from '../CarrierDirectory';

function createReport(code, name, overrides = {}) {
  return { code, name, isInService: true, sampleCount: 1, ...overrides };
}

function resolveNames(...reports) {
  const directory = new CarrierDirectory(reports);
  return reports.map(report => directory.getName(report));
}

test('a name reported in service takes precedence over the SIM name', () => {
  expect(
    resolveNames(
      createReport('00101', 'Budgetfon', {
        isInService: false,
        sampleCount: 9,
      }),
      createReport('00101', 'Northlink')
    )
  ).toEqual(['Northlink', 'Northlink']);
});

test('the name with the most samples is selected', () => {
  expect(
    resolveNames(
      createReport('00101', 'Home'),
      createReport('00101', 'Northlink', { sampleCount: 2 })
    )
  ).toEqual(['Northlink', 'Northlink']);
});

test('a state that is appended to the name is removed', () => {
  expect(
    resolveNames(
      createReport('00101', 'Northlink'),
      createReport('00101', 'NORTHLINK WiFi Calling', { sampleCount: 500 })
    )
  ).toEqual(['Northlink', 'Northlink']);
});

test('a tie does not depend on the order of the reports', () => {
  const reports = [createReport('00101', 'Yas'), createReport('00101', 'Free')];

  expect(resolveNames(...reports)).toEqual(resolveNames(...reports.reverse()));
});

test('two codes with one name show their codes', () => {
  expect(
    resolveNames(
      createReport('00101', 'Budgetfon'),
      createReport('001002', 'BUDGETFON')
    )
  ).toEqual(['Budgetfon (001-01)', 'BUDGETFON (001-002)']);
});

test('a code without a name is shown as the code', () => {
  expect(resolveNames(createReport('00101', ''))).toEqual(['001-01']);
});

test('a name that only repeats the code yields to a real name', () => {
  expect(
    resolveNames(
      createReport('00101', '001-01', { sampleCount: 9 }),
      createReport('00101', 'Northlink', { isInService: false })
    )
  ).toEqual(['Northlink', 'Northlink']);
});

test('a name without a code joins the carrier of that name, in any case', () => {
  expect(
    resolveNames(
      createReport('', 'NORTHLINK'),
      createReport('00101', 'Northlink')
    )
  ).toEqual(['Northlink', 'Northlink']);
});

test('a SIM name without a code joins the network of that SIM', () => {
  const [name] = resolveNames(
    createReport('', 'Budgetfon'),
    createReport('00101', 'Budgetfon', { isInService: false }),
    createReport('00101', 'Northlink')
  );

  expect(name).toBe('Northlink');
});

test('a name without a code joins neither of two codes with that name', () => {
  expect(
    resolveNames(
      createReport('', 'Budgetfon'),
      createReport('00101', 'Budgetfon'),
      createReport('00102', 'Budgetfon')
    )
  ).toEqual(['Budgetfon', 'Budgetfon (001-01)', 'Budgetfon (001-02)']);
});

test('names without a code that differ in case are one carrier', () => {
  expect(
    resolveNames(
      createReport('', 'ORANGE'),
      createReport('', 'Orange', { sampleCount: 2 })
    )
  ).toEqual(['Orange', 'Orange']);
});

test('a report with neither a code nor a name has no carrier', () => {
  expect(resolveNames(createReport('', ''), createReport('00101', ''))).toEqual(
    [null, '001-01']
  );
});

test('parseNameWithCode reverses formatNameWithCode', () => {
  const carrier = { name: 'Budgetfon (prepaid)', code: '001002' };

  expect(parseNameWithCode(formatNameWithCode(carrier))).toEqual(carrier);
});
