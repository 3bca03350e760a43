import {StyleSheet, View} from 'react-native';

import {Card} from '../../components/cards/Card';
import {SectionTitle} from '../../components/lists/ListCard';
import {Caption, Text} from '../../components/text/Text';
import {useLocalizer} from '../../contexts/StoreContext';
import {useTheme} from '../../contexts/ThemeContext';
import {listJuzStatuses} from '../../logic/quran/positions';
import {RADIUS, SPACING} from '../../styles/metrics';

// Fill and border differ as well as hue, so that colour is not the only signal.
const STATUS_STYLES = {
  read: {surface: 'primary', border: 'primary', content: 'onPrimary'},
  inProgress: {
    surface: 'surface',
    border: 'primary',
    content: 'primaryText',
  },
  upcoming: {surface: 'inset', border: 'inset', content: 'text'},
  outside: {surface: 'surface', border: 'outline', content: 'textMuted'},
};

function getCellStyle(colors, status) {
  const {surface, border} = STATUS_STYLES[status];
  return [
    {backgroundColor: colors[surface], borderColor: colors[border]},
    status === 'outside' ? styles.dashed : styles.solid,
  ];
}

export function JuzGrid({startPage, currentPage}) {
  const {t, formatNumber} = useLocalizer();
  const {colors} = useTheme();
  const juzList = listJuzStatuses(startPage, currentPage);
  const shownStatuses = Object.keys(STATUS_STYLES).filter(status =>
    juzList.some(juz => juz.status === status),
  );

  return (
    <>
      <SectionTitle>{t('detail.juzTitle')}</SectionTitle>
      <Card>
        <View style={styles.grid}>
          {juzList.map(({number, status}) => (
            <View key={number} style={styles.column}>
              <View
                accessible
                role="img"
                aria-label={`${t('quran.juz', {number})}, ${t(
                  `detail.juzStatuses.${status}`,
                )}`}
                style={[styles.cell, getCellStyle(colors, status)]}
                testID={`detail.juz.${number}`}>
                <Text variant="label" color={STATUS_STYLES[status].content}>
                  {formatNumber(number)}
                </Text>
              </View>
            </View>
          ))}
        </View>
        <View aria-hidden style={styles.legend}>
          {shownStatuses.map(status => (
            <View key={status} style={styles.legendItem}>
              <View style={[styles.swatch, getCellStyle(colors, status)]} />
              <Caption>{t(`detail.juzStatuses.${status}`)}</Caption>
            </View>
          ))}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -3},
  column: {width: '16.6%', padding: 3},
  cell: {
    height: 38,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  solid: {borderWidth: 2},
  dashed: {borderWidth: 1, borderStyle: 'dashed'},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    rowGap: SPACING.xs,
  },
  legendItem: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
  },
  swatch: {width: 14, height: 14, borderRadius: 4},
});
