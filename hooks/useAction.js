import {useRef} from 'react';

import {useServices} from '../contexts/ServicesContext';
import {useLocalizer} from '../contexts/StoreContext';
import {useShowToast} from '../contexts/ToastContext';
import {ValidationError} from '../logic/ValidationError';

/**
 * Wraps a one-tap `action` that has no form. Calls made while it runs are ignored, and a failure
 * shows a toast with a retry. `errorCode` selects the failure's message.
 */
export function useAction(action, errorCode) {
  const {crashReporter} = useServices();
  const {t, formatError} = useLocalizer();
  const showToast = useShowToast();
  const isRunningRef = useRef(false);

  return async function runAction(...args) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      await action(...args);
    } catch (error) {
      const message = formatError(error, errorCode);
      if (error instanceof ValidationError) {
        showToast({message});
      } else {
        crashReporter.reportCrash(error);
        const onPress = () => runAction(...args);
        showToast({message, action: {label: t('common.retry'), onPress}});
      }
    } finally {
      isRunningRef.current = false;
    }
  };
}
