import { foldText, toSortKey } from '@/utils/text';

// Both results are stored with each record, so a change to either needs a migration.

it.each([
  ['IŞIK İğne ÇÖZÜM', 'isik igne cozum'],
  ['Kâğıt, millî, Sükûn', 'kagit, milli, sukun'],
  ['S\u0327ule', 'sule'],
  ['ÉMILE Иван 12', 'émile иван 12'],
])('folds %s to %s', (text, expectedText) => {
  expect(foldText(text)).toBe(expectedText);
});

it.each([
  ['Çağ Iİz', 'DAI KL`'],
  ['âîû', 'ALZ'],
  ['É-1 🦺', 'é-1 🦺'],
  ['a'.repeat(50), 'A'.repeat(40)],
])('gives %s the sort key %s', (text, expectedKey) => {
  expect(toSortKey(text)).toBe(expectedKey);
});
