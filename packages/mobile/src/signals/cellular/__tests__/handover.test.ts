import { createCellularReading } from '../../../../test/factories';
import { isHandover } from '../handover';

const createDetail = cellDetail =>
  createCellularReading({ cellDetail }).cellDetail;

it.each([
  ['another cell id', { cellId: '7' }, true],
  ['another network type', { networkType: '3G' }, true],
  ['another PCI without a cell id', { cellId: '', pci: 7 }, true],
  ['a missing cell id', { cellId: '' }, false],
  ['an added NR leg', { nrRsrp: -100 }, false],
  ['a loss of service', { networkType: 'none', cellId: '' }, false],
])('for %s (%j) returns %s', (_, changes, expected) => {
  expect(isHandover(createDetail({}), createDetail(changes))).toBe(expected);
});
