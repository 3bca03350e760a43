import {ListCard} from '../../components/lists/ListCard';
import {ValueRow} from '../../components/lists/ValueRow';
import {useLocalizer, useToday} from '../../contexts/StoreContext';
import {projectFinishDate} from '../../logic/progress/projectFinishDate';

/** `plan` is the target itself or one of its revisions. */
function describePlan({t, formatDate, formatPages}, plan) {
  switch (plan.mode) {
    case 'days':
      return t('units.days', {count: plan.plannedDays});
    case 'date':
      return t('detail.finishBy', {date: formatDate(plan.endDate)});
    case 'pagesPerDay':
      return t('plan.pagesADay', {pages: formatPages(plan.pagesPerDay)});
    default:
      return t('plan.paused');
  }
}

export function TargetFacts({record, progress}) {
  const localizer = useLocalizer();
  const {t, formatDate, formatDateWithYear} = localizer;
  const today = useToday();
  const {target, revisions} = record;
  const {plan, endDate, hasStarted} = progress;
  const isRevised = revisions.includes(plan);
  const projectedDate = projectFinishDate({progress, revisions, today});

  return (
    <ListCard>
      <ValueRow
        label={t(isRevised ? 'detail.originalPlan' : 'detail.plan')}
        value={describePlan(localizer, target)}
        testID="detail.plan"
      />
      {isRevised && (
        <ValueRow
          label={t('detail.planSince', {date: formatDate(plan.effectiveDate)})}
          value={describePlan(localizer, plan)}
          testID="detail.revisedPlan"
        />
      )}
      <ValueRow
        label={t('detail.pages')}
        value={t('format.range', {
          first: target.startPage,
          last: target.totalPages,
        })}
      />
      <ValueRow
        label={t(hasStarted ? 'detail.started' : 'plan.startDate')}
        value={formatDateWithYear(target.startDate)}
      />
      {endDate && (
        <ValueRow
          label={t(
            plan.mode === 'pagesPerDay'
              ? 'detail.estimatedFinish'
              : 'plan.finishDate',
          )}
          value={formatDateWithYear(endDate)}
          testID="detail.finishDate"
        />
      )}
      {projectedDate && (
        <ValueRow
          label={t('detail.projectedFinish')}
          value={formatDateWithYear(projectedDate)}
          testID="detail.projectedFinish"
        />
      )}
    </ListCard>
  );
}
