import {useLocalizer} from '../../contexts/StoreContext';
import {useTheme} from '../../contexts/ThemeContext';
import {Notice} from './Notice';

/** React Native reads the layout direction once, so a change of direction needs a restart. */
export function RestartNotice() {
  const {t, isRightToLeft} = useLocalizer();
  const theme = useTheme();
  if (isRightToLeft === theme.isRightToLeft) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="restart"
      message={t('settings.restartNeeded')}
      testID="restartNotice"
    />
  );
}
