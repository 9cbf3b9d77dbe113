// Modem reports from the app's Android telephony module.
import type { CellSource, ModemReport, RawCell, Sim } from '../CellSource';
import type { Clock } from '../Clock';
import { startTimeout } from '../startTimeout';
import NativeCell, { type Spec } from './specs/NativeCellAndroid';

/** Android's own timeout is 2 s, but on some phones no callback arrives. */
const MODEM_TIMEOUT_MS = 5000;

type SubscriptionState = Omit<ModemReport, 'cells'>;
type ServiceState = ModemReport['serviceState'];

interface RawSubscriptionState extends Omit<SubscriptionState, 'serviceState'> {
  isAirplaneModeOn: boolean;
  voiceServiceState: ServiceState;
  /** For voice or data. Null if unknown. */
  isCellularRegistered: boolean | null;
}

function requestCells(
  modem: Spec,
  subscriptionId: number,
  clock: Clock
): Promise<RawCell[]> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = startTimeout(clock, MODEM_TIMEOUT_MS, () =>
      reject(new Error(`requestCells timed out after ${MODEM_TIMEOUT_MS} ms.`))
    );
    modem
      .requestCells(subscriptionId)
      .then(cells => resolve(cells as RawCell[]), reject)
      .finally(cancelTimeout);
  });
}

/**
 * The voice state alone misreports coverage: it is in service over WiFi calling,
 * and can be out of service on a data-only SIM.
 */
function resolveServiceState(
  voiceState: ServiceState,
  isCellularRegistered: boolean | null
): ServiceState {
  if (voiceState === 'powerOff' || isCellularRegistered === null) {
    return voiceState;
  }
  return isCellularRegistered ? 'inService' : 'outOfService';
}

async function getSubscriptionState(
  modem: Spec,
  subscriptionId: number
): Promise<SubscriptionState> {
  const {
    voiceServiceState,
    isCellularRegistered,
    isAirplaneModeOn,
    ...state
  } = (await modem.getSubscriptionState(
    subscriptionId
  )) as RawSubscriptionState;
  // WiFi calling stays in service in airplane mode too.
  const serviceState = isAirplaneModeOn
    ? 'powerOff'
    : resolveServiceState(voiceServiceState, isCellularRegistered);
  return { ...state, serviceState };
}

function canHaveService({
  isSimReady,
  serviceState,
}: SubscriptionState): boolean {
  return (
    isSimReady && (serviceState === 'inService' || serviceState === 'unknown')
  );
}

export function createCellSource(clock: Clock): CellSource | null {
  const modem = NativeCell;
  if (!modem?.hasModem()) {
    return null;
  }
  return {
    listSims: () => modem.listSims() as Promise<Sim[]>,
    async readModemReport(subscriptionId) {
      const cells = await requestCells(modem, subscriptionId, clock).catch(
        async (error: unknown) => {
          // In airplane mode or without coverage, the modem can answer with an
          // error. That state is a result, and is reported without cells.
          if (
            canHaveService(await getSubscriptionState(modem, subscriptionId))
          ) {
            throw error;
          }
          return [];
        }
      );
      return { ...(await getSubscriptionState(modem, subscriptionId)), cells };
    },
  };
}
