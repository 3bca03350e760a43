import {useMemo, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import {BaseDialog} from '../../components/dialogs/BaseDialog';
import {SegmentedControl} from '../../components/inputs/SegmentedControl';
import {TextField} from '../../components/inputs/TextField';
import {Divider} from '../../components/lists/ListCard';
import {ListRow} from '../../components/lists/ListRow';
import {Text} from '../../components/text/Text';
import {useLocalizer} from '../../contexts/StoreContext';
import {matchesSearch} from '../../logic/quran/matchesSearch';
import {listJuzStarts, listSurahStarts} from '../../logic/quran/positions';
import {SPACING} from '../../styles/metrics';

const KINDS = ['juz', 'surah'];

/** Lists the juz or the surahs, and searches both. `onSelect` gets `{name, page}`. */
export function StartPickerDialog({onSelect, onClose}) {
  const {t, getSurahName, joinPhrases} = useLocalizer();
  const [kind, setKind] = useState('juz');
  const [query, setQuery] = useState('');
  const starts = useMemo(
    () => [
      ...listJuzStarts().map(start => ({
        ...start,
        name: t('quran.juz', {number: start.number}),
      })),
      ...listSurahStarts().map(start => ({
        ...start,
        name: getSurahName(start.number),
      })),
    ],
    [getSurahName, t],
  );
  const isSearching = query.trim() !== '';
  const listedStarts = starts.filter(start =>
    isSearching ? matchesSearch(query, start) : start.kind === kind,
  );

  return (
    <BaseDialog
      title={t('setup.chooseStart')}
      isScrollable={false}
      onClose={onClose}>
      <FlatList
        data={listedStarts}
        keyExtractor={start => start.kind + start.number}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <View style={styles.header}>
            <TextField
              label={t('setup.search')}
              text={query}
              enterKeyHint="search"
              onChangeText={setQuery}
              testID="startPicker.search"
            />
            {!isSearching && (
              <SegmentedControl
                label={t('setup.chooseStart')}
                options={KINDS.map(value => ({
                  value,
                  text: t(`setup.startKinds.${value}`),
                }))}
                selectedValue={kind}
                onSelect={setKind}
                testID="startPicker.kind"
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <Text color="textMuted" isCentered style={styles.empty}>
            {t('setup.noSearchResult')}
          </Text>
        }
        renderItem={({item}) => (
          <ListRow
            title={item.name}
            subtitle={joinPhrases(
              item.kind === 'surah' && t('quran.surah', {number: item.number}),
              t('units.page', {page: item.page}),
            )}
            onPress={() => onSelect(item)}
            testID={`startPicker.${item.kind}.${item.number}`}
          />
        )}
        style={styles.list}
      />
    </BaseDialog>
  );
}

const styles = StyleSheet.create({
  list: {height: 520, flexGrow: 0},
  header: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  empty: {padding: SPACING.xl},
});
