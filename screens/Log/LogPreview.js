import {Notice} from '../../components/cards/Notice';
import {useLocalizer, useSelector} from '../../contexts/StoreContext';
import {selectProgress} from '../../data/store/selectors';
import {getLastPage} from '../../logic/logs/replayLogs';
import {getPagePosition} from '../../logic/quran/positions';

/** Shows the resulting page of a valid entry before it is saved. */
export function LogPreview({target, outcome, isNewLogToday}) {
  const {t, formatPages, formatPosition} = useLocalizer();
  const progress = useSelector(selectProgress);
  const {log, logs} = outcome;
  const currentPage = getLastPage(target, logs);

  function describeResult() {
    if (currentPage === target.totalPages) {
      return t('log.completesTarget');
    }
    if (!isNewLogToday) {
      return t('log.currentPageWillBe', {page: currentPage});
    }
    if (!progress?.todayTarget) {
      return null;
    }
    const pagesLeft =
      progress.todayStartPage + progress.todayTarget - currentPage;
    return pagesLeft > 0
      ? t('log.leftToday', {pages: formatPages(pagesLeft)})
      : t('log.meetsTarget');
  }

  const position = getPagePosition(log.pageAfter, target.totalPages);
  return (
    <Notice
      icon="bookmark-check-outline"
      title={t('log.result', {
        pages: formatPages(log.pagesRead),
        page: log.pageAfter,
      })}
      message={[formatPosition(position), describeResult()]
        .filter(Boolean)
        .join('\n')}
      testID="log.preview"
    />
  );
}
