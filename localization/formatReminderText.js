/** Returns the notification text for the result of `getReminderContent`. */
export function formatReminderText(localizer, content) {
  const {t, formatDate, formatPages, formatPageRange} = localizer;
  const channelName = t('notification.channelName');
  if (content.kind === 'noTarget') {
    return {channelName, title: t('notification.noTargetTitle')};
  }

  const {kind, targetPages, pagesLeft, firstPage, lastPage} = content;
  const pages = formatPages(targetPages);
  const date = formatDate(content.date);
  const range = formatPageRange(content);
  if (kind === 'next') {
    return {
      channelName,
      title: t('notification.nextTitle', {pages}),
      body: t('notification.nextBody', {range, date}),
    };
  }

  const remainderKey =
    firstPage === lastPage
      ? 'notification.leftOnPage'
      : 'notification.leftOnPages';
  const reading =
    kind === 'due' ? range : t(remainderKey, {pagesLeft, firstPage, lastPage});
  return {
    channelName,
    title: t('notification.dueTitle', {pages}),
    body: t('notification.dueBody', {reading, date}),
  };
}
