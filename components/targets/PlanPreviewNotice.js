import {useLocalizer} from '../../contexts/StoreContext';
import {Notice} from '../cards/Notice';

/** States the daily target and finish date of a plan before it is saved. */
export function PlanPreviewNotice({preview, testID}) {
  const {t, formatDate, formatPages} = useLocalizer();
  const {dailyTarget, endDate, earlyFinishDate, carriedPages} = preview;
  const pages = formatPages(dailyTarget);
  return (
    <Notice
      icon="book-open-page-variant-outline"
      title={t(carriedPages < 0 ? 'plan.pagesToday' : 'plan.pagesADay', {
        pages,
      })}
      message={t(earlyFinishDate ? 'plan.finishesEarly' : 'plan.finishesOn', {
        date: formatDate(earlyFinishDate ?? endDate, 'long'),
      })}
      testID={testID}
    />
  );
}
