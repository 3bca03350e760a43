import {StyleSheet, View} from 'react-native';

import {Caption} from '../../components/text/Text';
import {useLocalizer} from '../../contexts/StoreContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {RADIUS, SPACING} from '../../styles/metrics';

export function StepIndicator({stepNumber, stepCount}) {
  const {t} = useLocalizer();
  const {colors} = useTheme();
  const text = t('setup.step', {stepNumber, stepCount});
  useAnnouncement(text);
  return (
    <View style={styles.indicator}>
      <View style={styles.segments}>
        {Array.from({length: stepCount}, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              {
                backgroundColor:
                  index < stepNumber ? colors.primary : colors.tonal,
              },
            ]}
          />
        ))}
      </View>
      <Caption testID="setup.step">{text}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {gap: SPACING.md},
  segments: {flexDirection: 'row', gap: 6},
  segment: {flex: 1, height: 5, borderRadius: RADIUS.round},
});
