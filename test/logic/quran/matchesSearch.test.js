import {matchesSearch} from '../../../logic/quran/matchesSearch';

test.each([
  ['al faatihah', 'Al-Fatiha'],
  ['BAQARAH', 'Al-Baqara'],
  ['yaseen', 'Ya-Sin'],
  ['taubah', 'At-Tawba'],
  ['waqiah', 'Al-Waqi‘a'],
  ['rah', 'Ar-Rahman'],
  ['kah', 'Al-Kahf'],
  ['shams', 'Asy-Syams'],
  ['الاخلاص', 'الإخلاص'],
  ['البقره', 'البقرة'],
  ['الكَهْف', 'الكهف'],
  ['juz 7', 'Juz 7'],
])('%j finds %s', (query, name) => {
  expect(matchesSearch(query, {name, number: 7})).toBe(true);
});

test('a number in any digits finds only that number', () => {
  expect(matchesSearch('٧', {name: 'Juz 7', number: 7})).toBe(true);
  expect(matchesSearch('٧', {name: 'Juz 17', number: 17})).toBe(false);
});

test('another name is not found', () => {
  expect(matchesSearch('kahf', {name: 'Maryam', number: 19})).toBe(false);
});
