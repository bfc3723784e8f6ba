import { selectDateOrder } from './selectDateOrder';

test.each([
  [['2/12/2027', '2/14/2027'], 'monthFirst'],
  [['12/2/2027', '14/2/2027'], 'dayFirst'],
  [['2/2/2027', '2/1/2027', '2/3/2027'], 'monthFirst'],
  [['1/2', '2/2', '3/2'], 'dayFirst'],
  [['1/2/2027', '1/3/2027', '1/5/2027'], 'dayFirst'],
  [['2/1/2027'], 'dayFirst'],
  [['2.1.2027', '2.2.2027'], 'dayFirst'],
])('the dates %j are %s', (dateTexts, expectedOrder) => {
  expect(selectDateOrder(dateTexts, 2027)).toBe(expectedOrder);
});
