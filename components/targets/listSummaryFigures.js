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
