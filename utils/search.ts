import { plain } from '@/domain/typing';

/**
 * Text as a search compares it. Thai that looks the same can be typed several ways (เเ for แ, ํา for ำ, marks in
 * either order), and has no spaces between words, so case, tone marks, spaces and separators are all ignored.
 * The server stores these keys: a change here needs a migration.
 */
export function searchKey(text: string): string {
  return plain(text)
    .toLowerCase()
    .replace(/[\u0e47-\u0e4c\u2010-\u2015\s_.()-]/g, '')
    .replaceAll('เเ', 'แ');
}

/** People call a customer คุณสมชาย whether or not the name was entered with its title. */
const TITLE = /(^|\s)(คุณ|นางสาว|นาง|นาย|น\.ส\.)(?=\s*\S)/g;

/** The words of a query. A text matches when its key contains them all, so งวด3 finds งวดที่ 3. */
export function searchWords(query: string): string[] {
  const spaced = plain(query)
    .replace(TITLE, ' ')
    .replace(/([ก-๎])(\d)/g, '$1 $2');
  return spaced.split(/\s+/).map(searchKey).filter(Boolean);
}

export function matchesSearch(text: string, query: string): boolean {
  const key = searchKey(text);
  return searchWords(query).every((word) => key.includes(word));
}
