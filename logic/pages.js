/** Returns the first page that is not fully read at `currentPage`, which may be a half. */
export function getNextPage(currentPage) {
  return Math.floor(currentPage) + 1;
}

/** Returns the printed pages that a reader touches between two positions, such as 4.5 and 9. */
export function getPageRange(startPosition, endPosition) {
  return {
    firstPage: getNextPage(startPosition),
    lastPage: Math.ceil(endPosition),
  };
}
