/** Baht as a decimal string with two places, such as "1200000.00". Sums are done in whole satang. */
export type Money = string;

const toSatang = (amount: Money): bigint => BigInt(amount.replace('.', ''));

function fromSatang(satang: bigint): Money {
  const digits = (satang < 0n ? -satang : satang).toString().padStart(3, '0');
  return `${satang < 0n ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export function sumMoney(amounts: Money[]): Money {
  return fromSatang(amounts.reduce((sum, amount) => sum + toSatang(amount), 0n));
}

export function subtractMoney(from: Money, amount: Money): Money {
  return fromSatang(toSatang(from) - toSatang(amount));
}

/** Each weight's share of the total. Rounding the running sum makes weights that reach `whole` add up to the satang. */
export function amountsFromWeights(total: Money, weights: number[], whole = 100): Money[] {
  const upTo = (count: number): bigint =>
    (toSatang(total) * BigInt(weights.slice(0, count).reduce((sum, weight) => sum + weight, 0))) / BigInt(whole);
  return weights.map((_, index) => fromSatang(upTo(index + 1) - upTo(index)));
}
