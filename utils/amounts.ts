import type { Money } from '@/domain/money';

const KILOBYTE = 1024;

/** "1200000.00" as "1,200,000". Satang show only where there are some. */
export function groupDigits(amount: Money): string {
  return amount.replace(/\B(?=(\d{3})+\.)/g, ',').replace(/\.00$/, '');
}

export const formatBaht = (amount: Money): string => groupDigits(amount).replace(/^-?/, '$&฿');

export const formatShare = (share: number): string => `${Math.round(share * 100)}%`;

export function formatSize(bytes: number): string {
  const kilobytes = Math.ceil(bytes / KILOBYTE);
  return kilobytes < 1000 ? `${kilobytes}\u00a0KB` : `${(bytes / KILOBYTE ** 2).toFixed(1)}\u00a0MB`;
}
