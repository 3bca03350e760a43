import {useMemo, useState} from 'react';

import {useLocalizer, useToday} from '../../contexts/StoreContext';
import {
  applyLogEntry,
  getLogValueRange,
  getPageBeforeLog,
  parseLogValue,
} from '../../logic/logs/changeLogs';
import {getLastPage} from '../../logic/logs/replayLogs';
import {captureValidation} from '../../logic/ValidationError';

const UNSAVED_LOG_ID = 'unsaved';

/** Holds the fields of a new log, or of `editedLog`, and validates them against `record`. */
export function useLogForm({record, editedLog, initialDate}) {
  const {formatNumber} = useLocalizer();
  const today = useToday();
  const [initialFields] = useState(() => ({
    // A new log starts in the mode that the reader used last.
    inputMode: (editedLog ?? record.logs.at(-1))?.inputMode ?? 'pageReached',
    text: editedLog ? formatNumber(editedLog.inputValue) : '',
    // A null date follows today, also past midnight.
    date: editedLog?.date ?? initialDate ?? null,
  }));
  const [fields, setFields] = useState(initialFields);
  const {inputMode, text} = fields;
  const id = editedLog?.id ?? UNSAVED_LOG_ID;
  const date = fields.date ?? today;
  const {target} = record;

  const placement = useMemo(
    () => captureValidation(() => getPageBeforeLog(record, {id, date}, today)),
    [date, id, record, today],
  );
  const pageBefore = placement.value ?? getLastPage(target, record.logs);

  const outcome = captureValidation(() => {
    const inputValue = parseLogValue(text, target, inputMode, pageBefore);
    const entry = {date, inputMode, inputValue};
    const logs = applyLogEntry(record, {id, ...entry}, today);
    return {entry, logs, log: logs.findLast(item => item.id === id)};
  });

  return {
    inputMode,
    text,
    date,
    dateError: placement.error,
    pageBefore,
    range: getLogValueRange(target, inputMode, pageBefore),
    outcome,
    hasTypedText: text !== initialFields.text,
    updateFields: changes =>
      setFields(currentFields => ({...currentFields, ...changes})),
  };
}
