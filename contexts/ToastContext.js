import {createContext, useContext, useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 10000;

const ToastContext = createContext(null);
const ShowToastContext = createContext(null);

export function useToast() {
  return useContext(ToastContext);
}

/** Returns `showToast({message, action?: {label, onPress}})`. Passing null hides the toast. */
export function useShowToast() {
  return useContext(ShowToastContext);
}

export function ToastProvider({children}) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowToastContext>
  );
}
