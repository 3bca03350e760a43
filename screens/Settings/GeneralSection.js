import {useState} from 'react';

import {NumberDialog} from '../../components/dialogs/NumberDialog';
import {ListCard} from '../../components/lists/ListCard';
import {ListRow} from '../../components/lists/ListRow';
import {Caption} from '../../components/text/Text';
import {
  useCommands,
  useLocalizer,
  useSelector,
  useToday,
} from '../../contexts/StoreContext';
import {LANGUAGES} from '../../localization/languages';
import {getHijriDate} from '../../logic/dates/hijri';
import {MAX_HIJRI_ADJUSTMENT, TOTAL_PAGES_RANGE} from '../../logic/limits';
import {
  APPEARANCES,
  DIGIT_STYLES,
  LANGUAGE_CHOICES,
} from '../../logic/settings/settings';
import {ChoiceSettingRow} from './ChoiceSettingRow';

function listHijriOptions({t, formatHijriDate, formatSignedNumber}, today) {
  return Array.from({length: 2 * MAX_HIJRI_ADJUSTMENT + 1}, (_, index) => {
    const value = index - MAX_HIJRI_ADJUSTMENT;
    const hijriDate = getHijriDate(today, value);
    return {
      value,
      title:
        value === 0
          ? t('settings.noAdjustment')
          : t('settings.adjustment', {
              count: Math.abs(value),
              days: formatSignedNumber(value),
            }),
      subtitle:
        hijriDate && t('settings.todayIs', {date: formatHijriDate(hijriDate)}),
    };
  });
}

function TotalPagesRow() {
  const {t, formatPages} = useLocalizer();
  const {updateSettings} = useCommands();
  const totalPages = useSelector(state => state.settings.defaultTotalPages);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon="book-outline"
        title={t('settings.defaultTotalPages')}
        subtitle={formatPages(totalPages)}
        onPress={() => setIsEditing(true)}
        testID="settings.defaultTotalPages"
      />
      {isEditing && (
        <NumberDialog
          title={t('settings.defaultTotalPages')}
          label={t('setup.totalPages')}
          initialValue={totalPages}
          range={TOTAL_PAGES_RANGE}
          renderDetails={() => (
            <Caption isCentered>{t('settings.defaultTotalPagesHint')}</Caption>
          )}
          onSave={defaultTotalPages => updateSettings({defaultTotalPages})}
          onClose={() => setIsEditing(false)}
          testID="settings.totalPagesInput"
        />
      )}
    </>
  );
}

export function GeneralSection() {
  const localizer = useLocalizer();
  const {t, script} = localizer;
  const today = useToday();
  const listOptions = (values, keyPrefix) =>
    values.map(value => ({value, title: t(`${keyPrefix}.${value}`)}));

  return (
    <ListCard title={t('settings.general')}>
      <ChoiceSettingRow
        name="language"
        icon="translate"
        options={LANGUAGE_CHOICES.map(value => ({
          value,
          title: LANGUAGES[value]?.nativeName ?? t('settings.systemLanguage'),
        }))}
      />
      {script === 'arabic' && (
        <ChoiceSettingRow
          name="digitStyle"
          icon="numeric"
          options={listOptions(DIGIT_STYLES, 'settings.digitStyles')}
        />
      )}
      <ChoiceSettingRow
        name="appearance"
        icon="theme-light-dark"
        options={listOptions(APPEARANCES, 'settings.appearances')}
      />
      <ChoiceSettingRow
        name="hijriAdjustment"
        icon="moon-waning-crescent"
        message={t('settings.hijriAdjustmentHint')}
        options={listHijriOptions(localizer, today)}
      />
      <TotalPagesRow />
    </ListCard>
  );
}
