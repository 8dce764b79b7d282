import { plain } from './typing';

/** What people type before and after a number of each kind. A Thai price may close with ".-". */
const trimmings = {
  baht: /^(฿|thb)|(\s*(฿|บาท|บ\.|ถ้วน|thb|baht|\.[-–]*))+$/gi,
  percent: /^ร้อยละ|\.?\s*(%|เปอร์เซ็นต์)?$/g,
};

export type Unit = keyof typeof trimmings;

export interface Digits {
  whole: string;
  fraction: string;
}

/** Reads a typed number exactly. A comma or a space counts only between thousands; any other use is ambiguous. */
export function readNumber(
  typed: string,
  unit: Unit,
): Digits | 'not_a_number' | 'negative_number' | 'ambiguous_number' {
  const number = plain(typed).replace(trimmings[unit], '').trim();
  if (/^[-−][\d.,\s]+$/.test(number)) return 'negative_number';
  if (!/^[\d.,\s]*\d[\d.,\s]*$/.test(number)) return 'not_a_number';
  const parts = /^(\d*|[1-9]\d{0,2}(?:(?:, ?| )\d{3})+)(?:\.(\d+))?$/.exec(number);
  if (!parts) return 'ambiguous_number';
  return { whole: parts[1].replace(/\D/g, '').replace(/^0+/, '') || '0', fraction: parts[2] ?? '' };
}
