import { foldSearchText } from '../../utils/searchText';

test.each([
  ['İSMAİL', 'ismail'],
  ['IŞIK', 'isik'],
  ['Işık', 'isik'],
  ['Muñoz-Jäger', 'munoz jager'],
])('%s folds to %s', (text, expected) => {
  expect(foldSearchText(text)).toBe(expected);
});
