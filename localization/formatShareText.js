import {getPagePosition} from '../logic/quran/positions';

export function formatProgressShareText(localizer, target, progress, today) {
  const {t, formatDate, formatPages, formatPercent, joinPhrases} = localizer;
  const {currentPage, todayActualPages, todayTarget} = progress;
  const position = getPagePosition(currentPage, target.totalPages);
  return [
    t('share.heading', {date: formatDate(today, 'long')}),
    joinPhrases(
      t('home.readToday', {pages: formatPages(todayActualPages)}),
      todayTarget > 0 && t('share.target', {pages: formatPages(todayTarget)}),
    ),
    joinPhrases(
      t('share.page', {page: currentPage, totalPages: target.totalPages}),
      position && t('quran.juz', {number: position.juz}),
      formatPercent(progress.overallPercent),
    ),
  ].join('\n');
}

export function formatCompletionShareText(localizer, target, summary) {
  const {t, formatDateRange, formatPages, joinPhrases} = localizer;
  return [
    summary.isWholeQuran
      ? t('share.completedQuran')
      : t('share.completedPages', {
          firstPage: target.startPage,
          lastPage: target.totalPages,
        }),
    joinPhrases(
      formatPages(summary.pagesRead),
      t('units.days', {count: summary.dayCount}),
      formatDateRange(target.startDate, summary.lastDate),
    ),
  ].join('\n');
}
