import { I18n } from 'i18n-js';
import type { Locale } from '@/domain/accounts';
import { en } from './en';
import { th } from './th';
import type { Plural } from './types';

type Paths<T> = {
  [K in keyof T & (string | number)]: T[K] extends string | Plural ? `${K}` : `${K}.${Paths<T[K]>}`;
}[keyof T & (string | number)];

export type TextKey = Paths<typeof en>;
export type TextParams = Record<string, string | number>;
export type Translate = (key: TextKey, params?: TextParams) => string;

const i18n = new I18n({ en, th });

// One pass, so that a placeholder typed by a user is left as it was typed.
i18n.interpolate = (_, message, params) =>
  message.replace(/%\{(\w+)\}/g, (_match, name: string) => String(params[name]));

export const translators: Record<Locale, Translate> = {
  en: (key, params) => i18n.t(key, { ...params, locale: 'en' }),
  th: (key, params) => i18n.t(key, { ...params, locale: 'th' }),
};
