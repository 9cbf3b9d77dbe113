// Lets any screen show a short message above the whole app.
import { createContext, useContext } from 'react';

export interface ToastMessage {
  text: string;
  tone: 'success' | 'error';
}

type ShowToast = (message: ToastMessage) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast requires a ToastProvider.');
  }
  return showToast;
}
