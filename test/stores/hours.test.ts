import fc from 'fast-check';
import { groupWeekdays, parseMinuteOfDay, toHoursRules, toOpeningRanges } from '../../src/utils/hours';

it.each([
  ['9', 540],
  ['930', 570],
  ['1830', 1110],
  [' 09:30 ', 570],
  ['9h30', 570],
  ['18h', 1080],
  ['9.30 PM', 1290],
  ['12am', 0],
  ['٠٩:٣٠', 570],
  ['24:00', 0],
])('reads the time %j as minute %d', (text, expectedMinute) => {
  expect(parseMinuteOfDay(text)).toBe(expectedMinute);
});

it.each(['', '25', '9:60', '24:01', '13pm', '9:3', 'noon'])('rejects the time %j', (text) => {
  expect(parseMinuteOfDay(text)).toBeNull();
});

it('keeps every range through the editor’s rules', () => {
  const minute = fc.constantFrom(0, 125, 540, 1439);
  const range = fc.record({
    weekday: fc.integer({ min: 1, max: 7 }),
    opensAtMinute: minute,
    closesAtMinute: minute,
  });
  const toKeys = (ranges: object[]) => new Set(ranges.map((item) => Object.values(item).join()));
  fc.assert(
    fc.property(fc.array(range), (hours) => {
      expect(toKeys(toOpeningRanges(toHoursRules(hours)))).toEqual(toKeys(hours));
    }),
    { seed: 1 },
  );
});

it('groups consecutive days with the same hours', () => {
  const hours = toOpeningRanges([{ weekdays: [1, 2, 3, 5], opensAt: '9', closesAt: '18' }]);
  const spans = groupWeekdays(hours).map((group) => `${group.firstWeekday}-${group.lastWeekday}`);
  expect(spans).toEqual(['1-3', '4-4', '5-5', '6-7']);
});
