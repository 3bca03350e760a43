import {useLocalizer} from '../../contexts/StoreContext';
import {Notice} from '../cards/Notice';

/** States the daily target and finish date of a plan before it is saved. */
export function PlanPreviewNotice({preview, testID}) {
  const {t, formatDailyTarget, formatDate} = useLocalizer();
  const {endDate, earlyFinishDate} = preview;
  return (
    <Notice
      icon="book-open-page-variant-outline"
      title={formatDailyTarget(preview)}
      message={t(earlyFinishDate ? 'plan.finishesEarly' : 'plan.finishesOn', {
        date: formatDate(earlyFinishDate ?? endDate, 'long'),
      })}
      testID={testID}
    />
  );
}
