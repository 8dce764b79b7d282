const THAI_ZERO = 0x0e50;

export function arabicDigits(typed: string): string {
  return typed.replace(/[๐-๙]/g, (digit) => String(digit.charCodeAt(0) - THAI_ZERO));
}

/** Drops what people type around a number: spaces, ฿, บาท, THB, % and the closing ".-" of a Thai price. */
function bare(typed: string): string {
  return arabicDigits(typed.normalize('NFKC'))
    .replace(/[\s\u200b฿%]|บาท(ถ้วน)?|thb|baht/gi, '')
    .replace(/\.-?$/, '');
}

type Reading = { whole: string; fraction: string } | 'not_a_number' | 'negative_number' | 'ambiguous_number';

/** Reads a typed number exactly. A comma counts only as a thousands separator; any other use is ambiguous. */
export function readNumber(typed: string): Reading {
  const number = bare(typed);
  if (/^[-−][\d.,]+$/.test(number)) return 'negative_number';
  if (!/^[\d.,]*\d[\d.,]*$/.test(number)) return 'not_a_number';
  const parts = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d+))?$/.exec(number);
  if (!parts) return 'ambiguous_number';
  return { whole: parts[1].replaceAll(',', '').replace(/^0+/, '') || '0', fraction: parts[2] ?? '' };
}
