import { stringify } from 'csv-stringify/sync';
import type { Locale } from '@/domain/accounts';
import { wordingIn, type SurveyContent } from '@/domain/surveyRules';
import { translators } from '@/locales';
import type { ExportRow } from './sql';

/** A row a response. The byte-order mark makes Excel read Thai, and text that starts like a formula stays text. */
export function responsesCsv(survey: SurveyContent, rows: ExportRow[], locale: Locale): string {
  const t = translators[locale];
  const about = ['submittedAt', 'customer', 'project', 'survey'] as const;
  const prompts = wordingIn(survey, locale).questions.map(({ prompt }) => prompt);
  const header = [...about.map((column) => t(`papers.export.${column}`)), ...prompts, t('papers.export.followUp')];
  const lines = rows.map((row) => [
    ...about.map((column) => row[column]),
    ...survey.questions.map(({ id }) => row.answers.find(({ questionId }) => questionId === id)?.value),
    row.followUp,
  ]);
  return stringify([header, ...lines], {
    bom: true,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
  });
}
