import {StyleSheet, View} from 'react-native';

import {useLocalizer} from '../../contexts/StoreContext';
import {useTheme} from '../../contexts/ThemeContext';
import {SPACING} from '../../styles/metrics';
import {Caption} from '../text/Text';

const COLUMN_KEYS = ['target', 'read', 'difference', 'percent'];

/** One cell of the table's figure columns, `span` columns wide. */
export function FigureCell({span = 1, children}) {
  return <View style={[styles.cell, {flex: span}]}>{children}</View>;
}

/**
 * Lays the figure columns over a row that shows the date. A screen reader skips them, because the
 * row's label gives each figure with its meaning.
 */
export function FigureColumns({children, testID}) {
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.columns]}
      testID={testID}>
      <View style={styles.dateSpace} />
      {children}
    </View>
  );
}

/** The column titles. With large text the rows name their own figures instead. */
export function DayHeaderRow() {
  const {t} = useLocalizer();
  const {isLargeText} = useTheme();
  return (
    <View>
      <Caption style={styles.title}>
        {t(isLargeText ? 'history.days' : 'history.date')}
      </Caption>
      {!isLargeText && (
        <FigureColumns>
          {COLUMN_KEYS.map(key => (
            <FigureCell key={key}>
              <Caption>{t(`history.${key}`)}</Caption>
            </FigureCell>
          ))}
        </FigureColumns>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'none',
  },
  dateSpace: {flex: 1.1},
  cell: {alignItems: 'flex-end'},
  title: {paddingHorizontal: SPACING.lg, paddingVertical: 10},
});
