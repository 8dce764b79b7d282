import { expect, test } from 'vitest';
import { translators } from '@/locales';
import { en } from '@/locales/en';
import { th } from '@/locales/th';

/** Every text by its dotted key. An English plural counts as its `other` form, since Thai has only that. */
function textsOf(section, prefix = '') {
  return Object.entries(section).flatMap(([key, value]) => {
    if (typeof value === 'string') return [[prefix + key, value]];
    return 'one' in value && 'other' in value ? [[prefix + key, value.other]] : textsOf(value, `${prefix}${key}.`);
  });
}

const placeholdersByKey = (language) =>
  Object.fromEntries(textsOf(language).map(([key, text]) => [key, new Set(text.match(/%\{\w+\}/g))]));

test('Thai and English have the same keys, with the same placeholders', () => {
  expect(placeholdersByKey(th)).toEqual(placeholdersByKey(en));
});

test('no text is blank', () => {
  expect(textsOf({ en, th }).filter(([, text]) => !text.trim())).toEqual([]);
});

test('what a user typed is never read as a placeholder', () => {
  const prompt = '%{number} $& {{number}}';
  expect(translators.en('problems.bad_option', { number: 2, prompt })).toContain(prompt);
});
