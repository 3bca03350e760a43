import {Children, Fragment} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../contexts/ThemeContext';
import {RADIUS, SPACING} from '../../styles/metrics';
import {Card} from '../cards/Card';
import {Text} from '../text/Text';

export function Divider() {
  const {colors} = useTheme();
  return <View style={[styles.divider, {backgroundColor: colors.divider}]} />;
}

export function SectionTitle({children}) {
  return (
    <Text role="heading" weight="bold" color="primaryText" style={styles.title}>
      {children}
    </Text>
  );
}

/** A card of rows with dividers between them, under an optional `title`. */
export function ListCard({title, children, testID}) {
  return (
    <View style={styles.section} testID={testID}>
      {title && <SectionTitle>{title}</SectionTitle>}
      <Card isPadded={false}>
        <View style={styles.rows}>
          {Children.toArray(children).map((child, index) => (
            <Fragment key={child.key}>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: SPACING.sm},
  title: {marginTop: SPACING.xs, marginHorizontal: SPACING.xs},
  rows: {borderRadius: RADIUS.card, overflow: 'hidden'},
  divider: {height: 1, marginHorizontal: SPACING.lg},
});
