import { afterAll, beforeAll, expect, test } from 'vitest';
import { projectInput, startCompany } from '../support/company';
import { seeded } from '../support/samples';
import { outcome } from './replies';

const SCHEDULES = [
  [25, 25, 25, 25],
  [33, 33, 34],
  [1, 99],
  [15, 5, 45, 35],
  [7, 0, 93],
];
const STEPS = 160;

let company;
beforeAll(async () => void (company = await startCompany()));
afterAll(() => company.stop());

const team = ['staff', 'admin'];
const decision =
  (result) =>
  ({ stage, random }) => [
    'POST',
    `/stages/${stage.id}/inspections`,
    { result, comment: 'Looked at it closely', stageVersion: stage.version - (random.next() < 0.15 ? 1 : 0) },
  ];
const issueMove =
  (...statuses) =>
  ({ issue, random }) => ['POST', `/issues/${issue.id}/status`, { status: random.pick(statuses) }];

function replan({ house, stages, random }) {
  const plans = structuredClone(stages);
  const [one, other] = [random.pick(plans), random.pick(plans)];
  random.pick([
    () => (one.title += '!'),
    () => (one.amount = `${random.below(900_000)}.00`),
    () => (one.checklist[0].text += '!'),
    () => one.weightPercent++,
    () => [one.weightPercent++, other.weightPercent--],
    () => plans.reverse(),
  ])();
  return ['PUT', `${house.path}/stages`, { stages: plans }];
}

/** Each action: the roles that may do it, and its request. */
const actions = {
  start: [team, ({ stage }) => ['POST', `/stages/${stage.id}/start`]],
  tick: [
    team,
    ({ stage, random }) => {
      const item = stage.checklist.find(({ done }) => !done) ?? random.pick(stage.checklist);
      return ['PATCH', `/stages/${stage.id}/checklist/${item.id}`, { done: random.next() < 0.85 }];
    },
  ],
  ready: [team, ({ stage }) => ['POST', `/stages/${stage.id}/ready`]],
  accept: [['customer'], decision('accepted')],
  reject: [['customer'], decision('rejected')],
  resolve: [team, issueMove('in_progress', 'resolved', 'resolved')],
  reopen: [['customer'], issueMove('open', 'closed')],
  replan: [['admin'], replan],
};

/** Evenly random actions would hardly ever finish a stage, so half of them suit its status. */
const likelyActions = {
  pending: ['start'],
  in_progress: ['tick', 'tick', 'ready'],
  ready_for_inspection: ['accept', 'reject'],
  rework: ['resolve', 'ready'],
  accepted: ['replan', 'tick'],
};

function nextMove(house, { stages, issues }, random) {
  const unfinished = stages.find(({ status }) => status !== 'accepted' && status !== 'pending');
  const stage = (random.next() < 0.6 && unfinished) || random.pick(stages);
  const name = random.pick(random.next() < 0.5 ? likelyActions[stage.status] : Object.keys(actions));
  const issue = (name === 'resolve' && openDefects(stage, issues)[0]) || random.pick(issues);
  const [roles, requestOf] = actions[name];
  const role = random.pick(random.next() < 0.7 ? roles : ['customer', ...team]);
  return { name, role, allowed: roles.includes(role), request: requestOf({ house, stages, stage, issue, random }) };
}

const openDefects = (stage, issues) =>
  issues.filter(({ stageId, status }) => stageId === stage.id && !['resolved', 'closed'].includes(status));

async function stateOf(house) {
  const [stages, issues, percent] = await Promise.all([house.list('stages'), house.list('issues'), house.percent()]);
  return { stages, issues, percent };
}

function expectRulesKept(before, { stages, issues, percent }, step) {
  const having = (wanted) => stages.filter(({ status }) => status === wanted);
  const weightOf = (some) => some.reduce((sum, { weightPercent }) => sum + weightPercent, 0);

  expect(having('in_progress').length, step).toBeLessThan(2);
  expect(weightOf(stages), step).toBe(100);
  expect(percent, step).toBe(weightOf(having('accepted')) + Math.trunc(weightOf(having('in_progress')) / 2));
  for (const old of before.stages) {
    const stage = stages.find(({ id }) => id === old.id);
    if (old.status === 'accepted') expect({ ...stage, order: old.order }, step).toEqual(old);
    else if (stage.status === 'accepted') expect(old.status, step).toBe('ready_for_inspection');
    if (stage.status !== 'ready_for_inspection') continue;
    expect(
      stage.checklist.filter(({ done }) => !done),
      step,
    ).toEqual([]);
    if (old.status !== stage.status) expect(openDefects(stage, issues), step).toEqual([]);
  }
}

test('random actions by random roles never break a stage rule', { timeout: 400_000 }, async () => {
  const members = { customer: await company.person('customer'), staff: await company.person('staff') };
  const seen = [];

  for (const [seed, weights] of SCHEDULES.entries()) {
    const random = seeded(seed);
    const house = await company.house(projectInput(weights), members);
    await house.issue();
    let before = await stateOf(house);
    for (let count = 1; count <= STEPS; count++) {
      const { name, role, allowed, request } = nextMove(house, before, random);
      const reply = await house[role].send(...request);
      const after = await stateOf(house);
      const step = `seed ${seed}, step ${count}: ${name} by ${role}, ${outcome(reply)}`;

      expect(allowed ? [200, 201, 400, 409] : [403], step).toContain(reply.status);
      if (reply.status >= 400) expect(after, step).toEqual(before);
      expectRulesKept(before, after, step);
      seen.push(`${name} ${outcome(reply)}`);
      before = after;
    }
  }

  expect(seen.filter((each) => each === 'accept ok').length).toBeGreaterThanOrEqual(10);
  expect([...new Set(seen)]).toEqual(
    expect.arrayContaining([
      'reject ok',
      'replan ok',
      'reopen ok',
      'start 409 another_stage_in_progress',
      'tick 409 checklist_locked',
      'ready 409 checklist_incomplete',
      'ready 409 defects_open',
      'replan 409 stage_frozen',
      'replan 400 invalid_input',
    ]),
  );
});
