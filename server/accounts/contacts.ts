import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { arabicDigits } from '@/domain/numbers';

/** A typed phone number in E.164. A number without a country code is Thai. */
export function normalPhone(typed: string): string | undefined {
  const visible = arabicDigits(typed).replace(/\p{Cf}/gu, '');
  const phone = parsePhoneNumberFromString(visible, { defaultCountry: 'TH', extract: false });
  return phone?.isValid() && !phone.ext ? phone.number : undefined;
}

/** A typed sign-in ID as it is stored. */
export const normalAccountId = (typed: string): string =>
  normalPhone(typed) ?? typed.replace(/\p{Cf}/gu, '').toLowerCase();
