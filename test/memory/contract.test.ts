import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { signedIn } from '@/domain/accounts';
import { syncAnswer } from '@/domain/sync';
import { credentialsFrom } from '@/services/api/signedInApi';
import { startCompany } from '../support/company';
import { housePlan, memorySite, ok, PASSWORD, siteOf } from './site';

let company;
afterAll(() => company?.stop());

async function realSite() {
  company ??= await startCompany();
  return siteOf(await company.house(housePlan));
}

const refusal = (status, code) => ({ status, body: { code, message: expect.any(String) } });

describe.each([
  ['the in-memory server', memorySite],
  ['the real server', realSite],
])('%s', (_, newSite) => {
  let site, customer, staff;
  beforeEach(async () => {
    site = await newSite();
    ({ customer, staff } = site);
  });

  test('signs in with the right password only', async () => {
    const signIn = (password) => customer.send('POST', '/auth/login', { accountId: customer.user.email, password });
    expect(await signIn('wrong1234')).toMatchObject(refusal(401, 'wrong_credentials'));
    const answer = signedIn.parse(await ok(signIn(PASSWORD)));
    expect(credentialsFrom(answer).userId).toBe(customer.user.id);
  });

  test('renews an access token, and refuses tokens that it did not give', async () => {
    const refresh = (refreshToken) => customer.send('POST', '/auth/refresh', { refreshToken });
    const syncWith = (token) => customer.send('GET', '/sync', undefined, { Authorization: `Bearer ${token}` });
    const renewed = await ok(refresh(customer.session.refreshToken));
    expect(renewed.refreshToken).toBe(customer.session.refreshToken);
    expect((await syncWith(renewed.accessToken)).status).toBe(200);
    expect(await syncWith('unknown')).toMatchObject(refusal(401, 'not_signed_in'));
    expect(await refresh('unknown')).toMatchObject(refusal(401, 'not_signed_in'));
  });

  test('syncs the whole project, then nothing until a change ends the wait', async () => {
    const { changes } = syncAnswer.parse(await ok(customer.send('GET', '/sync')));
    expect(changes).toMatchObject({
      more: false,
      projectIds: [site.stage.projectId],
      wholeProjects: [site.stage.projectId],
    });
    expect(changes.records.project).toMatchObject([
      { name: 'Baan Suan', progressPercent: 0, currentStage: { order: 1 } },
    ]);

    const since = `/sync?cursor=${encodeURIComponent(changes.cursor)}`;
    expect(await ok(customer.send('GET', since))).toEqual({ active: true });
    const held = customer.send('GET', `${since}&wait=true`);
    const update = await ok(staff.send('POST', `${site.projectPath}/updates`, { text: 'Slab poured' }));
    expect(syncAnswer.parse(await ok(held)).changes.records.update).toEqual([update]);
  });

  test('stores an update once, however often its key is repeated', async () => {
    const update = { id: randomUUID(), text: 'Slab poured' };
    const post = (key) => staff.send('POST', `${site.projectPath}/updates`, update, { 'Idempotency-Key': key });
    const body = await ok(post('first'));
    expect(await post('first')).toMatchObject({ status: 201, body });
    expect(await post('second')).toMatchObject(refusal(409, 'already_exists'));
    expect((await site.records()).update).toMatchObject([{ ...update, authorName: 'Test staff', stageId: null }]);
  });

  test('keeps each role to its own steps', async () => {
    const wrongRole = refusal(403, 'wrong_role');
    expect(await customer.send('POST', `${site.projectPath}/updates`, { text: 'Hello' })).toMatchObject(wrongRole);
    expect(await customer.send('POST', `${site.stagePath}/start`)).toMatchObject(wrongRole);
    const decision = { result: 'accepted', stageVersion: (await site.makeReady()).version };
    expect(await staff.send('POST', `${site.stagePath}/inspections`, decision)).toMatchObject(wrongRole);
  });

  test('starts a stage once, and one at a time', async () => {
    expect(await site.start({ id: randomUUID() })).toMatchObject(refusal(404, 'not_found'));
    expect(await site.start()).toMatchObject({ status: 200, body: { status: 'in_progress', version: 2 } });
    expect(await site.start()).toMatchObject(refusal(409, 'stage_not_pending'));
    expect(await site.start(site.nextStage)).toMatchObject(refusal(409, 'another_stage_in_progress'));
    expect((await site.records()).project).toMatchObject([{ progressPercent: 20 }]);
  });

  test('marks a stage ready only with a full checklist, which it then locks', async () => {
    const [first, second] = site.stage.checklist;
    expect(await site.markReady()).toMatchObject(refusal(409, 'stage_not_in_work'));
    await ok(site.start());
    expect((await ok(site.tick(first))).checklist).toMatchObject([
      { done: true, doneByName: 'Test staff' },
      { done: false },
    ]);
    expect(await site.markReady()).toMatchObject(refusal(409, 'checklist_incomplete'));
    await ok(site.tick(second));
    expect(await site.markReady()).toMatchObject({ status: 200, body: { status: 'ready_for_inspection' } });
    expect(await site.tick(first, false)).toMatchObject(refusal(409, 'checklist_locked'));
  });

  test('accepts a stage once, in the version that the customer saw', async () => {
    const accept = (seen) => site.decide(seen, { result: 'accepted' });
    expect(await accept(site.stage)).toMatchObject(refusal(409, 'stage_not_ready'));
    const ready = await site.makeReady();
    expect(await accept(site.stage)).toMatchObject(refusal(409, 'stage_changed'));
    expect(await accept(ready)).toMatchObject({ status: 201, body: { result: 'accepted', round: 1, issueIds: [] } });
    expect(await accept(ready)).toMatchObject(refusal(409, 'already_accepted'));
    expect((await site.records()).project).toMatchObject([{ progressPercent: 40, currentStage: { order: 2 } }]);
  });

  test('names the field of a defect that is too short', async () => {
    expect(
      await site.decide(await site.makeReady(), { result: 'rejected', defects: [{ text: 'Crack' }] }),
    ).toMatchObject({
      status: 400,
      body: { code: 'invalid_input', fields: { 'defects.0.text': expect.stringContaining('At least 10 characters') } },
    });
  });

  test('holds a rejected stage in rework until its defect is resolved', async () => {
    const [id] = (await site.reject('The footing is cracked')).issueIds;
    const { issue, stage } = await site.records();
    expect(issue).toMatchObject([{ id, category: 'defect', status: 'open', stageId: site.stage.id }]);
    expect(stage.find(({ order }) => order === 1).status).toBe('rework');
    expect(await site.markReady()).toMatchObject(refusal(409, 'defects_open'));
    await ok(site.moveIssue(id, 'resolved'));
    expect(await site.markReady()).toMatchObject({ status: 200, body: { status: 'ready_for_inspection' } });
  });

  test('lets the team move an issue forward, and the customer close it', async () => {
    const { id } = await ok(
      customer.send('POST', `${site.projectPath}/issues`, { title: 'A tap drips', category: 'defect' }),
    );
    expect(await site.moveIssue(id, 'closed', customer)).toMatchObject(refusal(409, 'issue_not_resolved'));
    await ok(site.moveIssue(id, 'resolved'));
    expect(await site.moveIssue(id, 'acknowledged')).toMatchObject(refusal(409, 'issue_moves_forward'));
    expect(await site.moveIssue(id, 'closed')).toMatchObject(refusal(403, 'wrong_role'));
    const { timeline } = await ok(site.moveIssue(id, 'closed', customer));
    expect(timeline.map(({ status }) => status)).toEqual(['open', 'resolved', 'closed']);
  });
});
