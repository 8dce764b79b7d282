import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { plain } from '@/domain/typing';

/** A typed phone number in E.164. A number without a country code is Thai. */
export function normalPhone(typed: string): string | undefined {
  const number = plain(typed)
    .replace(/^(โทร|tel)[.:\s]*|[()]/gi, '')
    .replace(/^0066/, '+66');
  const phone = parsePhoneNumberFromString(number, { defaultCountry: 'TH', extract: false });
  return phone?.isValid() && !phone.ext ? phone.number : undefined;
}

/** A typed sign-in ID as it is stored. */
export const normalAccountId = (typed: string): string => normalPhone(typed) ?? plain(typed).toLowerCase();
