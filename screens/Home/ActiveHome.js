import {RestartNotice} from '../../components/cards/RestartNotice';
import {TabScreen} from '../../components/layout/Screen';
import {HomeActions} from './HomeActions';
import {HomeFooter} from './HomeFooter';
import {HomeHeader} from './HomeHeader';
import {NotStartedSection} from './NotStartedSection';
import {OverdueCard} from './OverdueCard';
import {PausedCard} from './PausedCard';
import {PrayerChecklist} from './PrayerChecklist';
import {ReminderOffer} from './ReminderOffer';
import {TargetCard} from './TargetCard';
import {TodayCard} from './TodayCard';

export function ActiveHome({record, progress}) {
  const {hasStarted, isOverdue, isPaused} = progress;
  return (
    <TabScreen footer={<HomeFooter record={record} progress={progress} />}>
      <HomeHeader />
      <RestartNotice />
      <TargetCard target={record.target} progress={progress} />
      {!hasStarted && <NotStartedSection record={record} />}
      {isPaused && <PausedCard progress={progress} />}
      {isOverdue && <OverdueCard record={record} progress={progress} />}
      {hasStarted && !isPaused && <TodayCard progress={progress} />}
      <PrayerChecklist targetId={record.target.id} />
      <ReminderOffer />
      <HomeActions target={record.target} progress={progress} />
    </TabScreen>
  );
}
