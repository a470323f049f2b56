import { rangeWarning, suggestForSlip } from './readings';

test.each([
  [74, [7.3, 7.5, 7.4], 7.4],
  [740, [7.3, 7.5, 7.4], 7.4],
  [0.74, [7.3], 7.4],
  [-180, [-17, -19], -18],
  [74, [7.3, 73, 7.4], 7.4],
  [74, [73, 75, 7.4], null],
  [20, [7.3, 7.5, 7.4], null],
  [0, [7.3, 7.5], null],
  [5, [0, 0, 0], null],
  [74, [], null],
])('%d after %j suggests %p', (value, earlier, suggestion) => {
  expect(
    suggestForSlip(
      value,
      earlier.map((reading) => ({ value: reading, at: '' })),
    ),
  ).toBe(suggestion);
});

test('a reading outside its warning limits says which way', () => {
  const field = {
    key: 't',
    label: 'T',
    type: 'number',
    required: false,
    unit: '°C',
    warnMin: 40,
    warnMax: 80,
  };
  expect([80, 86.5, 0].map((value) => rangeWarning(field, value, '.'))).toEqual([
    null,
    'Above the normal range of 40 to 80 °C',
    'Below the normal range of 40 to 80 °C',
  ]);
  expect(rangeWarning({ ...field, warnMin: undefined }, 81, '.')).toBe(
    'Above the normal limit of 80 °C',
  );
});
