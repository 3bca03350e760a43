import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../contexts/ThemeContext';
import {RADIUS, SPACING} from '../../styles/metrics';
import {StarPattern} from '../graphics/StarPattern';
import {FigureRow} from './FigureRow';

/** The deep card that leads a screen: `children` above a rule, and `figures` below it. */
export function SummaryCard({figures, children}) {
  const {colors} = useTheme();
  return (
    <View style={[styles.card, {backgroundColor: colors.summary}]}>
      <StarPattern />
      <View style={styles.lead}>{children}</View>
      <View style={[styles.figures, {borderColor: colors.summaryLine}]}>
        <FigureRow figures={figures} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADIUS.card, overflow: 'hidden'},
  lead: {padding: SPACING.lg, paddingBottom: SPACING.md},
  figures: {
    borderTopWidth: 1,
    marginHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
});
