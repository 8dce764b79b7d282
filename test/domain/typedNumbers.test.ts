import fc from 'fast-check';
import { expect, test } from 'vitest';
import { money, percent } from '@/domain/fields';
import { formatBaht } from '@/utils/amounts';

const problemWith = (schema, typed) => schema.safeParse(typed).error?.issues[0].params.problem.code;

test.each([
  ['1200000', '1200000.00'],
  ['1,200,000.5', '1200000.50'],
  ['๑,๒๐๐,๐๐๐ บาท', '1200000.00'],
  [' ฿ 1 200 000 ', '1200000.00'],
  ['1,200.-', '1200.00'],
  ['500 บาทถ้วน', '500.00'],
  ['1,200 บาท ถ้วน', '1200.00'],
  ['1,200 บ.', '1200.00'],
  ['1,200.– บาท', '1200.00'],
  ['\u200eTHB 1,200\u2060', '1200.00'],
  ['１２００', '1200.00'],
  ['.5', '0.50'],
  ['007', '7.00'],
  [1200.1, '1200.10'],
])('the amount %j is read as %s', (typed, amount) => expect(money.parse(typed)).toBe(amount));

test.each([
  ['1.200,50', 'ambiguous_number'],
  ['1,20', 'ambiguous_number'],
  ['0,500', 'ambiguous_number'],
  ['1.200.000', 'ambiguous_number'],
  ['1200 50', 'ambiguous_number'],
  ['1 350000', 'ambiguous_number'],
  ['350000\r\n525000', 'ambiguous_number'],
  ['1200 บาท 50', 'not_a_number'],
  ['10% 350000', 'not_a_number'],
  ['15%', 'not_a_number'],
  ['1.200', 'too_many_decimals'],
  ['-5', 'negative_number'],
  ['1e6', 'not_a_number'],
  ['1.2 ล้าน', 'not_a_number'],
  ['1,000,000,000,000', 'number_too_large'],
  ['  ', 'required'],
])('the amount %j is refused as %s', (typed, code) => expect(problemWith(money, typed)).toBe(code));

test('a weight is a whole number from 0 to 100', () => {
  expect(['0', '๒๕%', '15.0', 100, 'ร้อยละ 5', '5 เปอร์เซ็นต์'].map((typed) => percent.parse(typed))).toEqual([
    0, 25, 15, 100, 5, 5,
  ]);
  for (const typed of ['12.5', '101', '15 บาท', '1 5', '-5']) expect(problemWith(percent, typed)).toBe('bad_percent');
});

test('an amount that is shown can be typed back', () => {
  const amounts = fc.stringMatching(/^(0|[1-9]\d{0,11})\.\d\d$/);
  fc.assert(
    fc.property(amounts, (amount) => void expect(money.parse(formatBaht(amount))).toBe(amount)),
    { seed: 1 },
  );
});
