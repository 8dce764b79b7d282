import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { HOUR_MS } from '@/domain/calendar';
import { startCompany } from '../support/company';
import { answersOf, inHours, surveyInput } from '../support/house';
import { atOnce, attempt } from './replies';

let company, house;

beforeAll(async () => {
  company = await startCompany();
  house = await company.house();
});
afterEach(() => void (company.clock.offsetMs = 0));
afterAll(() => company.stop());

const good = answersOf(4, 'Care');
const goodAnd = (questionId, value) => ({ answers: [...good.answers, { questionId, value }] });
const submit = ({ id }, by = house.customer) => attempt(by, 'POST', `/surveys/${id}/responses`, good);
const stored = ({ id }) => company.admin.list(`/surveys/${id}/responses`);

test('of 20 submissions at once, one is stored', async () => {
  const survey = await house.survey();
  const outcomes = await atOnce(20, () => submit(survey));

  expect(outcomes.sort()).toEqual([...Array(19).fill('409 already_submitted'), 'ok']);
  expect(await stored(survey)).toMatchObject([{ userId: house.customer.user.id, ...good }]);
});

test.each([
  ['a rating of 0', answersOf(0, 'Care'), 'bad_rating', 'q1', 'Quality'],
  ['a rating of 6', answersOf(6, 'Care'), 'bad_rating', 'q1', 'Quality'],
  ['a rating of 3.5', answersOf(3.5, 'Care'), 'bad_rating', 'q1', 'Quality'],
  ['an unknown option', answersOf(4, 'Price'), 'bad_option', 'q2', 'Best part'],
  ['an unknown question', goodAnd('q9', 4), 'unknown_question', 'q9', 'q9'],
  ['two answers to one question', goodAnd('q2', 'Speed'), 'answer_repeated', 'q2', 'Best part'],
  ['a missing answer', answersOf(4), 'answer_missing', 'q2', 'Best part'],
  ['too long a text', goodAnd('q3', 'ก'.repeat(2001)), 'bad_answer_text', 'q3', 'Anything else'],
])('%s: the refusal names the question', async (_, answers, code, questionId, named) => {
  const survey = await house.survey();
  const { status, body } = await house.customer.send('POST', `/surveys/${survey.id}/responses`, answers);

  expect(status).toBe(400);
  expect(body).toEqual({
    code,
    message: expect.stringContaining(named),
    fields: { [`answers.${questionId}`]: body.message },
  });
  expect(await stored(survey)).toEqual([]);
});

test('a survey takes answers only between opening and closing, and its questions freeze', async () => {
  const survey = await company.admin.post('/surveys', surveyInput);
  const path = `/surveys/${survey.id}`;
  expect(await submit(survey)).toBe('404 not_found');

  await company.admin.post(`${path}/open`);
  expect(await attempt(company.admin, 'PUT', path, surveyInput)).toBe('409 survey_frozen');
  expect(await attempt(company.admin, 'DELETE', path)).toBe('409 survey_frozen');

  await company.admin.post(`${path}/close`);
  expect(await submit(survey)).toBe('409 survey_closed');
  expect(await attempt(company.admin, 'POST', `${path}/open`)).toBe('409 survey_closed');
  expect(await stored(survey)).toEqual([]);
});

test("the server's clock decides a survey's opening and closing times", async () => {
  const times = { opensAt: inHours(1), closesAt: inHours(3) };
  const [answered, missed] = [await house.survey(times), await house.survey(times)];
  expect(await submit(answered)).toBe('409 survey_not_open');
  expect(await attempt(house.customer, 'GET', `/surveys/${answered.id}`)).toBe('404 not_found');

  company.clock.offsetMs = 2 * HOUR_MS;
  expect(await submit(answered)).toBe('ok');
  company.clock.offsetMs = 4 * HOUR_MS;
  expect(await submit(missed)).toBe('409 survey_closed');
});

test("a house's survey is for each of its customers, and one without a house is for every customer", async () => {
  const [spouse, neighbour] = [await house.add(await company.person('customer')), (await company.house()).customer];
  const people = [house.customer, spouse, neighbour, house.staff, company.admin];
  const outcomesOf = (survey) => Promise.all(people.map((person) => submit(survey, person)));

  expect(await outcomesOf(await house.survey())).toEqual([
    'ok',
    'ok',
    '404 not_found',
    '403 wrong_role',
    '403 wrong_role',
  ]);
  expect(await outcomesOf(await house.survey({ projectId: null }))).toEqual([
    'ok',
    'ok',
    'ok',
    '403 wrong_role',
    '403 wrong_role',
  ]);
});
