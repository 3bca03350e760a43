import {StyleSheet, View} from 'react-native';

import {Card} from '../../components/cards/Card';
import {ProgressBar} from '../../components/graphics/ProgressBar';
import {Badge} from '../../components/text/Badge';
import {Caption, Text} from '../../components/text/Text';
import {useLocalizer} from '../../contexts/StoreContext';
import {SPACING} from '../../styles/metrics';

function describeToday({t, joinPhrases}, progress) {
  const {todayTarget, todayPagesLeft, carriedPages, daysRemaining} = progress;
  if (todayTarget === 0) {
    return t('home.nothingDue');
  }
  if (todayPagesLeft === 0) {
    return t('home.targetMet');
  }
  const carryKind = carriedPages < 0 ? 'shortfall' : 'excess';
  const isSpread = progress.plan.mode === 'date' && daysRemaining > 1;
  const carryText = isSpread
    ? t(`home.spread.${carryKind}`, {count: daysRemaining})
    : t(`home.included.${carryKind}`);
  return joinPhrases(
    t('home.toPage', {page: progress.todayStartPage + todayTarget}),
    carriedPages !== 0 && carryText,
  );
}

export function TodayCard({progress}) {
  const localizer = useLocalizer();
  const {t, formatNumber, formatPercent} = localizer;
  const {todayTarget, todayActualPages, todayPercent, carriedPages} = progress;
  const isMet = progress.todayPagesLeft === 0;

  return (
    <Card accessible style={styles.card} testID="home.todayCard">
      <View style={[styles.line, styles.centered]}>
        <Caption weight="semiBold">{t('home.todayTarget')}</Caption>
        {carriedPages !== 0 && (
          <Badge
            tone={carriedPages < 0 ? 'warning' : 'info'}
            text={t(carriedPages < 0 ? 'home.shortfall' : 'home.excess', {
              pages: Math.abs(carriedPages),
            })}
            testID="home.carriedPages"
          />
        )}
      </View>
      <View style={styles.line}>
        <View style={styles.phrase}>
          <Text variant="figure" testID="home.todayTarget">
            {formatNumber(todayTarget)}
          </Text>
          <Text>{t('captions.pages', {count: todayTarget})}</Text>
        </View>
        <View style={styles.phrase}>
          <Text weight="bold" testID="home.todayActualPages">
            {formatNumber(todayActualPages)}
          </Text>
          <Caption>{t('home.read')}</Caption>
          <Text weight="bold" style={styles.percent} testID="home.todayPercent">
            {formatPercent(todayPercent)}
          </Text>
        </View>
      </View>
      <ProgressBar percent={todayPercent} />
      <Caption
        color={isMet ? 'primaryText' : 'textMuted'}
        weight={isMet ? 'semiBold' : 'regular'}
        style={styles.status}
        testID="home.todayStatus">
        {describeToday(localizer, progress)}
      </Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.xs},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  centered: {alignItems: 'center'},
  phrase: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
  percent: {marginStart: SPACING.sm},
  status: {marginTop: SPACING.xs},
});
