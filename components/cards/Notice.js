import {StyleSheet, View} from 'react-native';

import {useLocalizer} from '../../contexts/StoreContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {RADIUS, SPACING} from '../../styles/metrics';
import {TONES} from '../../styles/tones';
import {TextButton} from '../buttons/TextButton';
import {Icon} from '../graphics/Icon';
import {useRevealRef} from '../layout/FormScrollView';
import {Text} from '../text/Text';

/** A tinted message. Each of `actions` is `{label, onPress, testID?}`. */
export function Notice({
  icon,
  title,
  message,
  actions,
  tone = 'info',
  ...props
}) {
  const {colors, isLargeText} = useTheme();
  const {surface, content} = TONES[tone];
  return (
    <View
      {...props}
      style={[
        styles.notice,
        actions && styles.withActions,
        {backgroundColor: colors[surface]},
      ]}>
      {!isLargeText && <Icon name={icon} color={content} />}
      <View style={styles.body}>
        <View accessible>
          {title && (
            <Text weight="semiBold" color={content}>
              {title}
            </Text>
          )}
          {message && <Text color={content}>{message}</Text>}
        </View>
        {actions && (
          <View style={styles.actions}>
            {actions.map(action => (
              <TextButton key={action.label} color={content} {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

/** Shows a failed save or load, with a retry if `onRetry` is given. */
export function ErrorNotice({error, errorCode, onRetry}) {
  const {t, formatError} = useLocalizer();
  const message = error && formatError(error, errorCode);
  const revealRef = useRevealRef(message);
  useAnnouncement(message);
  if (!error) {
    return null;
  }
  return (
    <Notice
      ref={revealRef}
      tone="danger"
      icon="alert-circle-outline"
      message={message}
      actions={onRetry && [{label: t('common.retry'), onPress: onRetry}]}
      testID="errorNotice"
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md + 2,
  },
  withActions: {alignItems: 'flex-start', paddingBottom: 2},
  body: {flex: 1},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    marginStart: -SPACING.sm,
  },
});
