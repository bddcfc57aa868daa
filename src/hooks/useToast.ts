import { createContext, useContext } from 'react';

export interface Toast {
    message: string;
    action?: { label: string; onPress: () => void };
}

export const ToastContext = createContext<(toast: Toast) => void>(() => undefined);

/** Gives a function that shows a toast, in place of any other. */
export const useToast = (): ((toast: Toast) => void) => useContext(ToastContext);
