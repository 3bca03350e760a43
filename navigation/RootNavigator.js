import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useEffect, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';

import {useServices} from '../contexts/ServicesContext';
import {useTheme} from '../contexts/ThemeContext';
import {TabNavigator} from './TabNavigator';

const Stack = createStackNavigator();

// Each `require` runs when its screen first opens.
const STACK_SCREENS = {
  Setup: () => require('../screens/Setup/SetupScreen').SetupScreen,
  Log: () => require('../screens/Log/LogScreen').LogScreen,
  EditLog: () => require('../screens/Log/LogScreen').LogScreen,
  Completion: () =>
    require('../screens/Completion/CompletionScreen').CompletionScreen,
  TargetDetail: () =>
    require('../screens/TargetDetail/TargetDetailScreen').TargetDetailScreen,
  Day: () => require('../screens/Day/DayScreen').DayScreen,
  PastTarget: () =>
    require('../screens/PastTarget/PastTargetScreen').PastTargetScreen,
  Credits: () => require('../screens/Credits/CreditsScreen').CreditsScreen,
};

export function RootNavigator() {
  const {notifier} = useServices();
  const {colors, isDark, isMotionReduced, isRightToLeft} = useTheme();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colors, isDark],
  );

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    // A new root also closes any dialog that a tab has open.
    return notifier.addTapListener(() =>
      navigationRef.resetRoot({routes: [{name: 'Tabs'}]}),
    );
  }, [isReady, navigationRef, notifier]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      direction={isRightToLeft ? 'rtl' : 'ltr'}
      onReady={() => setIsReady(true)}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          animation: isMotionReduced ? 'none' : undefined,
        }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries(STACK_SCREENS).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1},
});
