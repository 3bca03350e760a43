import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useLocalizer} from '../../contexts/StoreContext';
import {useTheme} from '../../contexts/ThemeContext';
import {RADIUS, SPACING} from '../../styles/metrics';
import {IconButton} from '../buttons/IconButton';
import {FormScrollView} from '../layout/FormScrollView';
import {Heading} from '../text/Text';

const ENTRANCE_DURATION_MS = 150;

/**
 * A centred dialog, open while it is mounted. The native modal holds the screen reader's focus.
 * `isEdgeToEdge` removes the side padding, for rows that bring their own.
 */
export function BaseDialog({
  title,
  footer,
  onClose,
  closesOnBackdropPress = true,
  isEdgeToEdge = false,
  isScrollable = true,
  children,
}) {
  const {t} = useLocalizer();
  const {colors, isMotionReduced} = useTheme();
  const insets = useSafeAreaInsets();
  // react-native-modal replaces a duration of 0 with its default.
  const duration = isMotionReduced ? 1 : ENTRANCE_DURATION_MS;

  const header = (
    <View style={styles.header}>
      <Heading variant="title">{title}</Heading>
      <IconButton
        icon="close"
        surface="inset"
        color="primaryText"
        label={t('common.close')}
        onPress={onClose}
        testID="dialog.close"
      />
    </View>
  );

  return (
    <Modal
      isVisible
      aria-label={title}
      animationIn="fadeIn"
      animationInTiming={duration}
      backdropTransitionInTiming={duration}
      backdropColor={colors.backdrop}
      backdropOpacity={0.6}
      statusBarTranslucent
      navigationBarTranslucent
      onBackButtonPress={onClose}
      onBackdropPress={closesOnBackdropPress ? onClose : undefined}
      style={styles.modal}>
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <View
          onAccessibilityEscape={onClose}
          testID="dialog"
          style={[
            styles.dialog,
            {
              backgroundColor: colors.surface,
              marginTop: insets.top + SPACING.sm,
              marginBottom: insets.bottom + SPACING.sm,
            },
          ]}>
          {isScrollable ? (
            // The title and buttons scroll too, so that the field stays visible above the keyboard.
            <FormScrollView>
              {header}
              <View style={!isEdgeToEdge && styles.content}>{children}</View>
              {footer && <View style={styles.footer}>{footer}</View>}
            </FormScrollView>
          ) : (
            <>
              {header}
              {children}
            </>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: {margin: 0},
  keyboardArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    borderRadius: RADIUS.card,
    paddingVertical: SPACING.lg,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  content: {gap: SPACING.md, paddingHorizontal: SPACING.lg},
  footer: {gap: SPACING.sm, padding: SPACING.lg, paddingBottom: 0},
});
