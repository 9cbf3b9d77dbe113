// Gives a reading's carrier the name that it has on every screen and layer.
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import {
  getCarrierName,
  type CarrierNameGetter,
} from '../../signals/cellular/carrierName';

export function useCarrierName(): CarrierNameGetter {
  const { directory } = useStore(useServices().carrierStore);
  return fields => getCarrierName(directory, fields);
}
