// Modem reports from the app's Android telephony module.
import type { CellSource, ModemReport, RawCell } from '../CellSource';
import NativeCell, { type Spec } from './specs/NativeCellAndroid';

/** Android's own timeout is 2 s, but on some phones no callback arrives. */
const MODEM_TIMEOUT_MS = 5000;

type SubscriptionState = Omit<ModemReport, 'cells'>;

function requestCells(modem: Spec): Promise<RawCell[]> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(
          new Error(`requestCells timed out after ${MODEM_TIMEOUT_MS} ms.`)
        ),
      MODEM_TIMEOUT_MS
    );
    modem
      .requestCells()
      .then(cells => resolve(cells as RawCell[]), reject)
      .finally(() => clearTimeout(timer));
  });
}

function getSubscriptionState(modem: Spec): Promise<SubscriptionState> {
  return modem.getSubscriptionState() as Promise<SubscriptionState>;
}

function canHaveService({
  isSimReady,
  serviceState,
}: SubscriptionState): boolean {
  return (
    isSimReady && (serviceState === 'inService' || serviceState === 'unknown')
  );
}

export function createCellSource(): CellSource | null {
  const modem = NativeCell;
  if (!modem?.hasModem()) {
    return null;
  }
  return {
    async readModemReport() {
      const cells = await requestCells(modem).catch(async (error: unknown) => {
        // In airplane mode or without coverage, the modem can answer with an
        // error. That state is a result, and is reported without cells.
        if (canHaveService(await getSubscriptionState(modem))) {
          throw error;
        }
        return [];
      });
      return { ...(await getSubscriptionState(modem)), cells };
    },
  };
}
