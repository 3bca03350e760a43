/** Returns the pages, days and daily average of a `summarizePastTarget` result, as figures. */
export function listSummaryFigures({t, formatNumber}, summary) {
  const {pagesRead, dayCount, dailyAverage} = summary;
  return [
    {
      value: formatNumber(pagesRead),
      caption: t('captions.pages', {count: pagesRead}),
    },
    {
      value: formatNumber(dayCount),
      caption: t('captions.days', {count: dayCount}),
    },
    {value: formatNumber(dailyAverage), caption: t('captions.dailyAverage')},
  ];
}

/** A target that was abandoned before its start date has no dates to show. */
export function describeTargetDates({t, formatDateRange}, target, summary) {
  return summary.dayCount > 0
    ? formatDateRange(target.startDate, summary.lastDate)
    : t('history.neverStarted');
}
