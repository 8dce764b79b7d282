import { searchWords } from '@/utils/search';

/** The terms of a WHERE clause, which numbers its own placeholders. */
export class Conditions {
  private readonly terms: string[] = ['true'];
  readonly values: unknown[] = [];

  /** Adds a term, unless its value is undefined. Each `?` in it stands for the value. */
  and(term: string, value: unknown): this {
    if (value !== undefined) this.terms.push(term.replaceAll('?', `$$${this.values.push(value)}`));
    return this;
  }

  /** Keeps the rows whose `search_key` holds every word of the query. `within` may put that test on other tables. */
  matching(query: string, within = (test: string): string => test): this {
    const patterns = searchWords(query)
      .sort((a, b) => b.length - a.length)
      .map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
    // The index serves one pattern only, so it gets the longest.
    return patterns.length
      ? this.and(within('search_key like (?::text[])[1] and search_key like all (?)'), patterns)
      : this;
  }

  get sql(): string {
    return this.terms.join(' and ');
  }
}
