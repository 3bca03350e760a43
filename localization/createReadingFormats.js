import {ValidationError} from '../logic/ValidationError';

/** Returns the formatters of pages, positions, prayer slots, logs and errors. */
export function createReadingFormats({
  t,
  catalog,
  formatDate,
  formatDateWithYear,
}) {
  /** Joins short phrases into one line, leaving out the absent ones. */
  function joinPhrases(...phrases) {
    return phrases.filter(Boolean).join(catalog.format.separator);
  }

  function formatPages(count) {
    return t('units.pages', {count});
  }

  function formatPageRange({firstPage, lastPage}) {
    return firstPage === lastPage
      ? t('units.page', {page: firstPage})
      : t('units.pageRange', {firstPage, lastPage});
  }

  /** A target that includes a carry holds for today only. */
  function formatDailyTarget({dailyTarget, carriedPages}) {
    return t(carriedPages === 0 ? 'plan.pagesADay' : 'plan.pagesToday', {
      pages: formatPages(dailyTarget),
    });
  }

  function getSurahName(surah) {
    return catalog.quran.surahNames[surah - 1];
  }

  /** Returns null for a null `position`, which an edition other than the 604-page one has. */
  function formatPosition(position) {
    return (
      position &&
      joinPhrases(
        t('quran.juz', {number: position.juz}),
        t('quran.ayah', {
          surah: getSurahName(position.surah),
          ayah: position.ayah,
        }),
      )
    );
  }

  function formatSlot({key, position}) {
    return t(`prayers.${position}`, {prayer: t(`prayers.${key}`)});
  }

  function formatSlotPages(slot) {
    return t('prayers.slotPages', {
      range: formatPageRange(slot),
      pages: formatPages(slot.pages),
    });
  }

  /** Names a log by what the reader entered and its date. */
  function formatLog(log) {
    return t(`log.names.${log.inputMode}`, {
      page: log.inputValue,
      pages: formatPages(log.inputValue),
      date: formatDate(log.date),
    });
  }

  function formatErrorParameter([name, value]) {
    if (name === 'log') {
      return ['entry', formatLog(value)];
    }
    return [name, name.endsWith('Date') ? formatDateWithYear(value) : value];
  }

  /** Any error other than a ValidationError gets the message under `fallbackCode`. */
  function formatError(error, fallbackCode = 'saveFailed') {
    if (!(error instanceof ValidationError)) {
      return t(`errors.${fallbackCode}`);
    }
    const entries = Object.entries(error.parameters).map(formatErrorParameter);
    return t(`errors.${error.code}`, Object.fromEntries(entries));
  }

  return {
    joinPhrases,
    formatPages,
    formatPageRange,
    formatDailyTarget,
    getSurahName,
    formatPosition,
    formatSlot,
    formatSlotPages,
    formatLog,
    formatError,
  };
}
