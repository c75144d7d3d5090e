import { appSearch } from '../../src/rules/apps';

const labels = [
  'YouTube Kids',
  'Kids’ Café',
  'Straßenbahn',
  'Børne-TV',
  'Işık',
  'İyi Geceler',
  'Łoś',
  'Œuf',
  'Ήλιος',
  'Мультики',
  'ぱんだ',
  'C++',
];
const search = appSearch(labels.map((label) => ({ label, packageName: label })));
const found = (typed) => search(typed).map((app) => app.label);

test.each([
  ['CAFE', 'Kids’ Café'],
  ["kids' cafe\u0301", 'Kids’ Café'],
  [' you tube ', 'YouTube Kids'],
  ['strasse', 'Straßenbahn'],
  ['STRAẞE', 'Straßenbahn'],
  ['borne tv', 'Børne-TV'],
  ['isik', 'Işık'],
  ['iyi', 'İyi Geceler'],
  ['los', 'Łoś'],
  ['oeuf', 'Œuf'],
  ['ΗΛΙΟΣ', 'Ήλιος'],
  ['мульт', 'Мультики'],
  ['ぱん', 'ぱんだ'],
  ['c++', 'C++'],
])('"%s" finds %s', (typed, label) => {
  expect(found(typed)).toEqual([label]);
});

test('names that start with the text come before those that hold it', () => {
  expect(found('c')).toEqual(['C++', 'İyi Geceler', 'Kids’ Café']);
});

test('with nothing typed, every app is listed in order', () => {
  expect(found('')).toHaveLength(labels.length);
  expect(found('').slice(0, 4)).toEqual(['Børne-TV', 'C++', 'Işık', 'İyi Geceler']);
});
