import {useState} from 'react';

import {Card} from '../../components/cards/Card';
import {DateRow} from '../../components/inputs/DateTimeRow';
import {NumberField} from '../../components/inputs/NumberField';
import {TextField} from '../../components/inputs/TextField';
import {ListCard} from '../../components/lists/ListCard';
import {ListRow} from '../../components/lists/ListRow';
import {QuickStartList} from '../../components/targets/QuickStartList';
import {Heading} from '../../components/text/Text';
import {useLocalizer, useToday} from '../../contexts/StoreContext';
import {getPagePosition, hasPositions} from '../../logic/quran/positions';
import {getStartDateRange} from '../../logic/targets/targetDraft';
import {StartPickerDialog} from './StartPickerDialog';

export function PagesStep({setup, showsErrors, onNext, onSelectPreset}) {
  const {t, formatNumber, formatPosition, joinPhrases} = useLocalizer();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  const {form, validation, updatePages, updateSchedule} = setup;
  const {startPage, totalPages, startDate} = validation;
  const isValid = Boolean(startPage.value && totalPages.value);

  function describeStartPage() {
    const {pickedStart} = form;
    if (!isValid || !hasPositions(totalPages.value)) {
      return t('setup.startPage');
    }
    if (pickedStart?.page === startPage.value) {
      return t('setup.startsOnPage', {
        name: pickedStart.name,
        page: pickedStart.page,
      });
    }
    const position = getPagePosition(startPage.value, totalPages.value);
    return joinPhrases(t('setup.startPage'), formatPosition(position));
  }

  return (
    <>
      <Heading>{t('setup.pagesHeading')}</Heading>
      <Card>
        <NumberField
          label={t('setup.startPage')}
          caption={describeStartPage()}
          text={form.startPageText}
          range={validation.startPageRange}
          error={showsErrors && startPage.error}
          onChangeText={startPageText => updatePages({startPageText})}
          onSubmit={onNext}
          testID="setup.startPage"
        />
      </Card>
      <ListCard>
        {hasPositions(totalPages.value) && (
          <ListRow
            icon="book-search-outline"
            title={t('setup.chooseStart')}
            onPress={() => setIsPicking(true)}
            testID="setup.chooseStart"
          />
        )}
        <DateRow
          label={t('plan.startDate')}
          date={form.startDate}
          range={getStartDateRange(today)}
          today={today}
          error={startDate.error}
          onChange={date => updateSchedule({startDate: date})}
          testID="setup.startDate"
        />
      </ListCard>
      <Card>
        <TextField
          label={t('setup.totalPages')}
          caption={t('setup.totalPagesHint')}
          text={form.totalPagesText}
          error={showsErrors && totalPages.error}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          onChangeText={totalPagesText => updatePages({totalPagesText})}
          onSubmitEditing={onNext}
          testID="setup.totalPages"
        />
      </Card>
      {isValid && (
        <QuickStartList
          startPage={startPage.value}
          totalPages={totalPages.value}
          onSelect={onSelectPreset}
          testID="setup.quickStart"
        />
      )}
      {isPicking && (
        <StartPickerDialog
          onSelect={pickedStart => {
            updatePages({
              pickedStart,
              startPageText: formatNumber(pickedStart.page),
            });
            setIsPicking(false);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
