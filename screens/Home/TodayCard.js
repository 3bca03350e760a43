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
  const {t, formatNumber, formatPages, formatPercent} = localizer;
  const {todayTarget, todayActualPages, todayPercent, carriedPages} = progress;
  const isMet = progress.todayPagesLeft === 0;
  const status = describeToday(localizer, progress);
  const carryText =
    carriedPages !== 0 &&
    t(carriedPages < 0 ? 'home.shortfall' : 'home.excess', {
      pages: Math.abs(carriedPages),
    });
  const label = [
    t('home.todayTarget'),
    formatPages(todayTarget),
    carryText,
    t('home.readToday', {pages: formatPages(todayActualPages)}),
    formatPercent(todayPercent),
    status,
  ];

  return (
    <Card
      accessible
      role="group"
      aria-label={label.filter(Boolean).join(', ')}
      style={styles.card}
      testID="home.todayCard">
      <View style={[styles.line, styles.centered]}>
        <Caption weight="semiBold">{t('home.todayTarget')}</Caption>
        {carryText && (
          <Badge
            tone={carriedPages < 0 ? 'warning' : 'info'}
            text={carryText}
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
        {status}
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
