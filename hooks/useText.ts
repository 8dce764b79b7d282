import { useSession } from '@/contexts/SessionContext';
import type { Locale } from '@/domain/accounts';
import { translators, type Translate } from '@/locales';
import { problemText, type KnownProblem } from '@/locales/problems';
import { formatDay, formatInstant } from '@/utils/dates';
import { useStore } from './useStore';

export interface Wording {
  locale: Locale;
  t: Translate;
  day: (day: string) => string;
  instant: (instant: string) => string;
  problem: (problem: KnownProblem) => string;
  stageName: (stage: { order: number; title: string }) => string;
}

const wordingFor = (locale: Locale): Wording => ({
  locale,
  t: translators[locale],
  day: (day) => formatDay(day, locale),
  instant: (instant) => formatInstant(instant, locale),
  problem: (problem) => problemText(problem, locale),
  stageName: ({ order, title }) => translators[locale]('notices.stage', { order, title }),
});

const wordings = { th: wordingFor('th'), en: wordingFor('en') };

export const useText = (): Wording => wordings[useStore(useSession().locale)];
