import {CommonActions} from '@react-navigation/native';
import {useState} from 'react';

import {
  useCommands,
  useLocalizer,
  useSelector,
} from '../../contexts/StoreContext';
import {useShowToast} from '../../contexts/ToastContext';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {getLastPage} from '../../logic/logs/replayLogs';
import {LogForm} from './LogForm';

/** Adds a log, on the route's `date` if it has one, or edits the log with the route's `logId`. */
export function LogScreen({navigation, route}) {
  const {t, formatPages} = useLocalizer();
  const {addLog, editLog} = useCommands();
  const showToast = useShowToast();
  const closeScreen = useCloseScreen();
  const activeRecord = useSelector(state => state.activeRecord);
  // From the start of a save the form shows the record as it was, so that it does not validate
  // the typed value against its own result while the screen closes.
  const [frozenRecord, setFrozenRecord] = useState(null);
  const record = frozenRecord ?? activeRecord;
  const {logId, date} = route.params ?? {};

  function openCompletion() {
    navigation.dispatch(state =>
      CommonActions.reset({
        index: 1,
        routes: [state.routes[0], {name: 'Completion'}],
      }),
    );
  }

  async function saveEntry({entry, log}) {
    setFrozenRecord(record);
    let state;
    try {
      state = await (logId ? editLog(logId, entry) : addLog(entry));
    } catch (error) {
      setFrozenRecord(null);
      throw error;
    }
    if (!state.activeRecord) {
      openCompletion();
      return;
    }
    showToast({
      message: t(logId ? 'log.updated' : 'log.saved', {
        pages: formatPages(log.pagesRead),
        page: getLastPage(record.target, state.activeRecord.logs),
      }),
    });
    closeScreen();
  }

  // An edit above this screen has completed the target, and both screens are closing.
  if (!record) {
    return null;
  }
  return (
    <LogForm
      record={record}
      editedLog={logId && record.logs.find(log => log.id === logId)}
      initialDate={date}
      onSave={saveEntry}
    />
  );
}
