// Sets what the fake modem reports for each SIM.
import {
  createModemReport,
  createRawCell,
  createSim,
} from '../dev/fakes/FakeCellSource';

export const NORTHLINK = { name: 'Northlink', plmn: '00101' };
export const SKYLARK = { name: 'Skylark', plmn: '00102' };

/** `cells` are overrides. By default a cell is registered on `operator`. */
export function createServiceReport(operator, cells = [{}], overrides = {}) {
  const [mcc, mnc] = [operator.plmn.slice(0, 3), operator.plmn.slice(3)];
  return createModemReport({
    simOperator: operator,
    networkOperator: operator,
    cells: cells.map(cell => createRawCell({ mcc, mnc, ...cell })),
    ...overrides,
  });
}

/** `reports` are in slot order. Each request gives their cells a new timestamp. */
export function setModemReports({ cellSource }, ...reports) {
  cellSource.sims = reports.map((report, index) =>
    createSim(index + 1, report.networkOperator.plmn)
  );
  cellSource.createReport = simSlot => {
    const report = reports[simSlot - 1];
    const uptimeMs = performance.now();
    return {
      ...report,
      cells: report.cells.map(cell => ({ ...cell, uptimeMs })),
    };
  };
}
