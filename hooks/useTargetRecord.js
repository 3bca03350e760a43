import {useEffect, useMemo, useState} from 'react';

import {useSelector, useStore} from '../contexts/StoreContext';

/**
 * Returns `{record, error, retry}` for the active or a past target. A past target's logs are read
 * from the database, and `record` is null until they arrive.
 */
export function useTargetRecord(targetId) {
  const store = useStore();
  const activeRecord = useSelector(state =>
    state.activeRecord?.target.id === targetId ? state.activeRecord : null,
  );
  const pastTarget = useSelector(state =>
    state.pastTargets.find(item => item.target.id === targetId),
  );
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    let isCurrent = true;
    if (pastTarget) {
      store.loadLogs(targetId).then(
        logs => isCurrent && setResult({logs}),
        error => isCurrent && setResult({error}),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [attemptCount, pastTarget, store, targetId]);

  const pastRecord = useMemo(
    () =>
      pastTarget && result.logs ? {...pastTarget, logs: result.logs} : null,
    [pastTarget, result.logs],
  );
  return {
    record: activeRecord ?? pastRecord,
    error: result.error,
    retry: () => setAttemptCount(count => count + 1),
  };
}
