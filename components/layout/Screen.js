import {useIsFocused, useNavigation} from '@react-navigation/native';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useLocalizer} from '../../contexts/StoreContext';
import {MAX_CONTENT_WIDTH, SPACING} from '../../styles/metrics';
import {IconButton} from '../buttons/IconButton';
import {Heading} from '../text/Text';
import {FormScrollView} from './FormScrollView';
import {Toast} from './Toast';

function FocusedToast() {
  return useIsFocused() ? <Toast /> : null;
}

function ScreenFrame({
  header,
  footer,
  bottomInset,
  isScrollable = true,
  scrollKey,
  children,
}) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View
        style={[
          styles.frame,
          {
            paddingTop: insets.top,
            paddingBottom: bottomInset,
            paddingHorizontal: Math.max(insets.left, insets.right),
          },
        ]}>
        {header}
        <View style={styles.fill}>
          {isScrollable ? (
            <FormScrollView
              key={scrollKey}
              contentContainerStyle={styles.content}>
              {children}
            </FormScrollView>
          ) : (
            children
          )}
          <FocusedToast />
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A screen above the tab bar, which covers the bottom inset. `footer` holds the main action. */
export function TabScreen({title, ...props}) {
  return (
    <ScreenFrame
      bottomInset={0}
      header={title && <Heading style={styles.tabTitle}>{title}</Heading>}
      {...props}
    />
  );
}

/** A screen with a back button. A change of `scrollKey` returns its content to the top. */
export function StackScreen({title, isModal = false, ...props}) {
  const {t} = useLocalizer();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const header = (
    <View style={styles.stackHeader}>
      <IconButton
        icon={isModal ? 'close' : 'arrow-left'}
        surface="surface"
        color="text"
        label={t(isModal ? 'common.close' : 'common.back')}
        onPress={() => navigation.isFocused() && navigation.goBack()}
        testID="screen.back"
      />
      <Heading variant="title">{title}</Heading>
    </View>
  );
  return (
    <ScreenFrame
      header={header}
      bottomInset={Math.max(insets.bottom, SPACING.sm)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  frame: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  tabTitle: {flexShrink: 0, padding: SPACING.lg, paddingBottom: SPACING.sm},
  stackHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
