import { arabicDigits } from '@/domain/numbers';

/**
 * Text as a search compares it. Thai that looks the same can be typed several ways (เเ for แ, ํา for ำ, marks in
 * either order), and has no spaces between words, so case, tone marks, spaces and dashes are all ignored.
 */
export function searchKey(text: string): string {
  return arabicDigits(text.normalize('NFKC').toLowerCase())
    .replace(/[\u0e48-\u0e4c\u200b\s-]/g, '')
    .replaceAll('เเ', 'แ');
}

/** The words of a query. A text matches when its key contains them all. */
export const searchWords = (query: string): string[] => query.split(/\s+/).map(searchKey).filter(Boolean);

export function matchesSearch(text: string, query: string): boolean {
  const key = searchKey(text);
  return searchWords(query).every((word) => key.includes(word));
}
