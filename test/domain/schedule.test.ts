import { expect, test } from 'vitest';
import { blankStage, withAmountsFromWeights } from '@/hooks/admin/stageValues';

const stages = [
  { ...blankStage, status: 'accepted', weightPercent: '25', amount: '1,125,000' },
  { ...blankStage, weightPercent: '50', amount: '1' },
  { ...blankStage, weightPercent: '25', amount: '1' },
];
const amountsFor = (contractTotal) => withAmountsFromWeights({ contractTotal, stages }).map(({ amount }) => amount);

test('after a change of contract, the stages still to come share what is left of it', () =>
  expect(amountsFor('4,800,000.01')).toEqual(['1,125,000', '2,450,000', '1,225,000.01']));

test('a contract below what has been accepted changes no amount', () =>
  expect(amountsFor('1,000')).toEqual(['1,125,000', '1', '1']));
