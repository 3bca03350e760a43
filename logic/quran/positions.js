// Juz, surah and ayah by page, for the 604-page Madani layout of 1405 AH.
import {findJuz, findPage, getJuzMeta, getPageMeta} from 'quran-meta/hafs';

const MADANI_PAGE_COUNT = 604;
const JUZ_COUNT = 30;
const SURAH_COUNT = 114;

function listNumbers(count) {
  return Array.from({length: count}, (_, index) => index + 1);
}

export function hasPositions(totalPages) {
  return totalPages === MADANI_PAGE_COUNT;
}

/**
 * Returns `{juz, surah, ayah}` of the first ayah on `page`, or null for another edition.
 * A half page, such as 4.5, lies on the page that it rounds up to.
 */
export function getPagePosition(page, totalPages) {
  if (!hasPositions(totalPages) || page <= 0 || page > totalPages) {
    return null;
  }
  const [surah, ayah] = getPageMeta(Math.ceil(page)).first;
  return {juz: findJuz(surah, ayah), surah, ayah};
}

export function listJuzStarts() {
  return listNumbers(JUZ_COUNT).map(number => ({
    kind: 'juz',
    number,
    page: findPage(...getJuzMeta(number).first),
  }));
}

export function listSurahStarts() {
  return listNumbers(SURAH_COUNT).map(number => ({
    kind: 'surah',
    number,
    page: findPage(number, 1),
  }));
}

/**
 * Lists `{number, status}` of each juz, with status 'read', 'inProgress', 'upcoming' or
 * 'outside'. A juz spans the pages from its first ayah to its last.
 */
export function listJuzStatuses(startPage, currentPage) {
  const starts = listJuzStarts();
  return starts.map(({number, page: firstPage}, index) => {
    const lastPage = findPage(...getJuzMeta(number).last);
    // A juz that only ends on the start page, where the next one begins, is outside too.
    if (starts[index + 1]?.page <= startPage) {
      return {number, status: 'outside'};
    }
    if (currentPage >= lastPage) {
      return {number, status: 'read'};
    }
    const isInProgress = currentPage > Math.max(firstPage, startPage) - 1;
    return {number, status: isInProgress ? 'inProgress' : 'upcoming'};
  });
}

export function getQuranAppUrl({surah, ayah}) {
  return `quran://${surah}/${ayah}`;
}
