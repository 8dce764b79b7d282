import { questionFigures, type SurveyResults } from '@/domain/surveyResults';
import type { Question } from '@/domain/surveys';
import type { Database } from '../db/database';
import { newestTexts, participation, tallies, type Scope } from './sql';

export function resultsOf(database: Database, scope: Scope, questions: Question[]): Promise<SurveyResults> {
  const textIds = questions.filter(({ kind }) => kind === 'text').map(({ id }) => id);
  return database.snapshot(async (db) => {
    const { unansweredCount, ...people } = await participation(db, scope);
    const counted = await tallies(db, scope, textIds);
    const texts: SurveyResults['texts'] = [];
    for (const id of textIds) texts.push(...(await newestTexts(db, scope, id)));
    const countOf = (id: string, value: string | null): number =>
      counted.find((tally) => tally.questionId === id && tally.value === value)?.count ?? 0;
    return {
      ...people,
      invited: people.responded + unansweredCount,
      questions: questions.map((question) => questionFigures(question, (value) => countOf(question.id, value))),
      texts,
    };
  });
}
