import {StyleSheet, View} from 'react-native';

import {BaseButton} from '../components/buttons/BaseButton';
import {Icon} from '../components/graphics/Icon';
import {Text} from '../components/text/Text';
import {useLocalizer} from '../contexts/StoreContext';
import {useTheme} from '../contexts/ThemeContext';
import {RADIUS, SPACING} from '../styles/metrics';

const TABS = {
  Home: {key: 'home', icon: 'home-variant'},
  History: {key: 'history', icon: 'chart-box'},
  Settings: {key: 'settings', icon: 'cog'},
};

export function TabBar({state, navigation, insets}) {
  const {t} = useLocalizer();
  const {colors} = useTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {backgroundColor: colors.surface, paddingBottom: insets.bottom},
      ]}>
      {state.routes.map((route, index) => {
        const {key, icon} = TABS[route.name];
        const isSelected = index === state.index;
        const color = isSelected ? 'primaryText' : 'textMuted';
        return (
          <BaseButton
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            label={t(`tabs.${key}`)}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
            testID={`tabs.${key}`}>
            <View style={styles.content}>
              <View
                style={[
                  styles.pill,
                  {backgroundColor: isSelected ? colors.tonal : colors.surface},
                ]}>
                <Icon
                  name={isSelected ? icon : `${icon}-outline`}
                  color={color}
                  size={24}
                />
              </View>
              <Text variant="label" color={color}>
                {t(`tabs.${key}`)}
              </Text>
            </View>
          </BaseButton>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row'},
  tab: {
    flex: 1,
    borderRadius: RADIUS.card,
    paddingTop: SPACING.sm,
    paddingBottom: 6,
  },
  content: {alignItems: 'center', gap: 2},
  pill: {
    width: 60,
    height: 30,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
