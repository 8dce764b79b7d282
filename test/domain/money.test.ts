import fc from 'fast-check';
import { expect, test } from 'vitest';
import { amountsFromWeights, subtractMoney, sumMoney } from '@/domain/money';

const satang = (amount) => BigInt(amount.replace('.', ''));

test('sums and differences are exact', () => {
  expect(sumMoney(['0.10', '0.20'])).toBe('0.30');
  expect(sumMoney([])).toBe('0.00');
  expect(subtractMoney('999999999999.94', '999999999999.99')).toBe('-0.05');
});

test('weights share out a contract', () => {
  expect(amountsFromWeights('3500000.00', [10, 15, 75])).toEqual(['350000.00', '525000.00', '2625000.00']);
  expect(amountsFromWeights('100.01', [33, 33, 34])).toEqual(['33.00', '33.00', '34.01']);
});

test('the shares add up to the total, and each is within a satang of exact', () => {
  const weightsOf100 = fc.array(fc.nat(100), { maxLength: 39 }).map((cuts) => {
    const edges = [0, ...cuts.toSorted((a, b) => a - b), 100];
    return edges.slice(1).map((edge, index) => edge - edges[index]);
  });
  const property = fc.property(fc.stringMatching(/^\d{1,12}\.\d\d$/), weightsOf100, (total, weights) => {
    const shares = amountsFromWeights(total, weights).map(satang);
    expect(shares.reduce((sum, share) => sum + share)).toBe(satang(total));
    shares.forEach((share, index) => {
      expect(Math.abs(Number(share * 100n - satang(total) * BigInt(weights[index])))).toBeLessThan(100);
    });
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
