import { createCellularReading } from '../../../../test/factories';
import { describeLevelDifference, listIdentityRows } from '../cellLabels';

function getIdentity(cellDetail) {
  const rows = listIdentityRows(
    createCellularReading({ cellDetail }).cellDetail
  );
  return Object.fromEntries(rows.map(({ title, value }) => [title, value]));
}

it('lists the whole identity of a 5G NSA reading', () => {
  expect(
    getIdentity({ arfcn: 6300, nrArfcn: 632_000, nrBandHint: 78 })
  ).toEqual({
    Band: 'B20 · 800 MHz',
    '5G band': 'n78 · 3500 MHz',
    'Cell ID': '2744321',
    PCI: '118',
    TAC: '4021',
    'MCC and MNC': '001-01',
  });
});

it('puts the channel under the band, and the site under the cell id', () => {
  const [band, cell] = listIdentityRows(createCellularReading().cellDetail);

  expect([band.subtitle, cell.subtitle]).toEqual([
    'ARFCN 1300',
    'eNB 10720 · sector 1',
  ]);
});

it('uses the 3G names, and leaves out what is unknown', () => {
  expect(
    getIdentity({ networkType: '3G', arfcn: null, cellId: '', mcc: '' })
  ).toEqual({ PSC: '118', LAC: '4021' });
});

it.each([
  ['LTE', -87, '8 dB stronger than the serving cell'],
  ['NR', -99, '4 dB weaker than the serving cell'],
  ['LTE', -95, 'As strong as the serving cell'],
  ['3G', -75, null],
])(
  'beside LTE at −95 dBm, %s at %d dBm is %j',
  (networkType, strengthDbm, expected) => {
    expect(
      describeLevelDifference(
        { networkType, strengthDbm },
        createCellularReading()
      )
    ).toBe(expected);
  }
);
