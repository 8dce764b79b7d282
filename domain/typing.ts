const THAI_ZERO = 0x0e50;

/** Without the zero-width and direction marks that come along when text is copied from a chat or a contact card. */
export const visible = (typed: string): string => typed.replace(/\p{Cf}/gu, '');

/** For text that is read rather than shown: Thai and full-width digits become 0–9, and odd spaces ordinary ones. */
export function plain(typed: string): string {
  return visible(typed.normalize('NFKC'))
    .replace(/[๐-๙]/g, (digit) => String(digit.charCodeAt(0) - THAI_ZERO))
    .trim();
}
