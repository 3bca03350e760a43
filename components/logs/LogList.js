import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {useLocalizer, useToday} from '../../contexts/StoreContext';
import {getDatePart, getTimePart} from '../../logic/dates/localTime';
import {listLogsOn} from '../../logic/logs/changeLogs';
import {IconButton} from '../buttons/IconButton';
import {ListCard} from '../lists/ListCard';
import {ListRow} from '../lists/ListRow';
import {DeleteLogDialog} from './DeleteLogDialog';

/** The logs of `date`. Those of the active target can be edited and deleted. */
export function LogList({title, record, date}) {
  const {t, formatDate, formatLog, formatPages, formatTime, joinPhrases} =
    useLocalizer();
  const navigation = useNavigation();
  const today = useToday();
  const [logToDelete, setLogToDelete] = useState(null);
  const logs = listLogsOn(record.logs, date, today);

  function describeLog(log) {
    // The time of entry says nothing about a log that was added on another day.
    const isEnteredOnItsDate = getDatePart(log.createdAt) === log.date;
    return joinPhrases(
      t('log.reachedPage', {page: log.pageAfter}),
      log.date !== date && formatDate(log.date),
      isEnteredOnItsDate &&
        t('log.enteredAt', {time: formatTime(getTimePart(log.createdAt))}),
    );
  }

  function renderControls(log) {
    const entry = formatLog(log);
    return (
      <>
        <IconButton
          icon="pencil-outline"
          label={t('log.editEntry', {entry})}
          onPress={() => navigation.navigate('EditLog', {logId: log.id})}
          testID={`logs.${log.sequenceNumber}.edit`}
        />
        <IconButton
          icon="trash-can-outline"
          label={t('log.deleteEntry', {entry})}
          onPress={() => setLogToDelete(log)}
          testID={`logs.${log.sequenceNumber}.delete`}
        />
      </>
    );
  }

  return (
    <>
      {logs.length > 0 && (
        <ListCard title={title} testID="logs">
          {logs.map(log => (
            <ListRow
              key={log.id}
              icon="book-open-page-variant"
              title={formatPages(log.pagesRead)}
              subtitle={describeLog(log)}
              controls={
                record.target.status === 'active' && renderControls(log)
              }
              testID={`logs.${log.sequenceNumber}`}
            />
          ))}
        </ListCard>
      )}
      {logToDelete && (
        <DeleteLogDialog
          record={record}
          log={logToDelete}
          onClose={() => setLogToDelete(null)}
        />
      )}
    </>
  );
}
