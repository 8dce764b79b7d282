import type { ReactNode } from 'react';
import type { Locale } from '@/domain/accounts';
import { useText } from '@/hooks/useText';
import { Chips, type Option } from '../common/Chips';

/** Each language under its own name, for someone who cannot read the other. */
export const languages: Option<Locale>[] = [
  { value: 'th', label: 'ไทย' },
  { value: 'en', label: 'English' },
];

export function LanguageChips({ onChange }: { onChange: (locale: Locale) => void }): ReactNode {
  const { t, locale } = useText();
  return <Chips label={t('profile.language')} options={languages} value={locale} onChange={onChange} />;
}
