import { afterAll, beforeAll, expect, test } from 'vitest';
import { projectInput, startCompany } from '../support/company';
import { answersOf } from '../support/house';
import { atOnce, attempt, jobsDone } from './replies';

let company;

beforeAll(async () => {
  company = await startCompany();
  await company.admin.ok('PUT', '/survey-templates/after_stage', { afterStages: [2], onHandover: false });
  await company.admin.ok('PUT', '/survey-templates/handover', { afterStages: [], onHandover: true });
});
afterAll(() => company.stop());

const setStatus = (house, status) => company.admin.ok('PATCH', house.path, { status });

test('a template goes out once: when its stage is accepted, or at handover', async () => {
  const house = await company.house(projectInput([50, 50]));
  const offered = async () => (await house.customer.list('/surveys')).map(({ template }) => template).sort();

  await house.accept(1);
  const { issueIds } = await house.reject(2);
  expect(await offered()).toEqual([]);

  await house.staff.post(`/issues/${issueIds[0]}/status`, { status: 'resolved' });
  await house.accept(2);
  expect(await offered()).toEqual(['after_stage']);

  for (const status of ['handed_over', 'active', 'handed_over']) await setStatus(house, status);
  expect(await offered()).toEqual(['after_stage', 'handover']);
});

test("a template's results pool its surveys, and can be narrowed to a house or to dates", async () => {
  const houses = [await company.house(), await company.house()];
  for (const [index, house] of houses.entries()) {
    await house.accept(2);
    const [{ id }] = await house.customer.list('/surveys');
    await house.customer.post(`/surveys/${id}/responses`, answersOf([5, 2][index], 3));
    await house.customer.post(`/surveys/${(await house.survey()).id}/responses`, answersOf(1, 'Care'));
  }
  const firstQuestion = async (query) =>
    (await company.admin.get(`/survey-templates/after_stage/results?${query}`)).questions[0];

  expect(await firstQuestion('')).toMatchObject({ counts: [0, 1, 0, 0, 1], mean: 3.5, satisfiedShare: 0.5 });
  expect(await firstQuestion(`projectId=${houses[1].id}`)).toMatchObject({ answered: 1, mean: 2 });
  expect(await firstQuestion('from=2020-01-01&to=2199-01-01')).toMatchObject({ answered: 2 });
  expect(await firstQuestion('to=2020-01-01')).toMatchObject({ answered: 0 });
  expect(await firstQuestion('from=2199-01-01')).toMatchObject({ answered: 0 });
});

test('one reminder goes out, to those who have not answered', async () => {
  const house = await company.house();
  const late = await house.add(await company.person('customer'));
  const { id } = await house.survey();
  await house.customer.post(`/surveys/${id}/responses`, answersOf(4, 'Care'));

  const outcomes = await atOnce(3, () => attempt(company.admin, 'POST', `/surveys/${id}/remind`));
  await jobsDone(company);

  const mailTo = ({ user }) => company.sent.mail.filter(({ to }) => to === user.email);
  expect(outcomes.sort()).toEqual(['409 already_reminded', '409 already_reminded', 'ok']);
  expect(mailTo(house.customer)).toHaveLength(1);
  expect(mailTo(late)).toHaveLength(2);
  expect(await late.list('/notifications')).toHaveLength(2);
});
