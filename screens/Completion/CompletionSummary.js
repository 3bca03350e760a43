import {useEffect, useState} from 'react';
import {Animated, Easing, StyleSheet, View} from 'react-native';

import {FigureRow} from '../../components/cards/FigureRow';
import {AppMark} from '../../components/graphics/AppMark';
import {listSummaryFigures} from '../../components/targets/pastTargetText';
import {Heading, Text} from '../../components/text/Text';
import {useLocalizer} from '../../contexts/StoreContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {SPACING} from '../../styles/metrics';

const ENTRANCE_DURATION_MS = 700;

function useEntranceStyle() {
  const {isMotionReduced} = useTheme();
  const [entrance] = useState(
    () => new Animated.Value(isMotionReduced ? 1 : 0),
  );
  useEffect(() => {
    const animation = Animated.timing(entrance, {
      toValue: 1,
      duration: ENTRANCE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      // The mark is one small view, and this driver runs on every renderer.
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [entrance]);
  const scale = entrance.interpolate({
    inputRange: [0, 1],
    outputRange: [0.8, 1],
  });
  return {opacity: entrance, transform: [{scale}]};
}

export function CompletionSummary({target, summary}) {
  const localizer = useLocalizer();
  const {t} = localizer;
  const {colors} = useTheme();
  const entranceStyle = useEntranceStyle();
  const message = summary.isWholeQuran
    ? t('completion.wholeQuran')
    : t('completion.pages', {
        firstPage: target.startPage,
        lastPage: target.totalPages,
      });
  useAnnouncement(message);

  return (
    <View style={styles.summary}>
      <Animated.View style={[styles.mark, entranceStyle]}>
        <AppMark size={150} isGold />
      </Animated.View>
      <Heading variant="display" color="onSummary" isCentered>
        {t('completion.title')}
      </Heading>
      <Text
        variant="title"
        weight="regular"
        color="onSummaryMuted"
        isCentered
        testID="completion.message">
        {message}
      </Text>
      <View style={[styles.figures, {borderColor: colors.summaryLine}]}>
        <FigureRow
          variant="heading"
          figures={listSummaryFigures(localizer, summary)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {flexGrow: 1, justifyContent: 'center', paddingBottom: SPACING.xl},
  mark: {alignSelf: 'center', marginBottom: SPACING.lg},
  figures: {
    marginTop: SPACING.xl + SPACING.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    paddingVertical: SPACING.lg,
  },
});
