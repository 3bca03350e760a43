import {useRef, useState} from 'react';

import {useServices} from '../contexts/ServicesContext';
import {ValidationError} from '../logic/ValidationError';

/**
 * Runs the save of a form or dialog that closes on success. `submit` ignores calls while a save
 * is running and after one has succeeded, so a double tap saves once. A failure becomes `error`,
 * which is also `fieldError` for rejected input and `saveError` for a failed write.
 */
export function useSubmit(save) {
  const {crashReporter} = useServices();
  const isLockedRef = useRef(false);
  const [failure, setFailure] = useState(null);

  async function submit(...args) {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    setFailure(null);
    try {
      await save(...args);
    } catch (thrownError) {
      if (!(thrownError instanceof ValidationError)) {
        crashReporter.reportCrash(thrownError);
      }
      isLockedRef.current = false;
      setFailure({error: thrownError, args});
    }
  }

  const error = failure?.error;
  const isRejectedInput = error instanceof ValidationError;
  return {
    submit,
    retry: () => submit(...failure.args),
    error,
    fieldError: isRejectedInput ? error : undefined,
    saveError: isRejectedInput ? undefined : error,
    clearError: () => setFailure(null),
  };
}
