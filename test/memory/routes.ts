import { randomUUID } from 'node:crypto';
import { refreshInput, signInInput } from '@/domain/accounts';
import { recordedDecision } from '@/domain/inspectionRules';
import { newInspection } from '@/domain/inspections';
import { movedIssue, raisedIssue, whyNotMoveIssue } from '@/domain/issueRules';
import { issueMove, newIssue } from '@/domain/issues';
import * as rules from '@/domain/stageRules';
import { tickInput } from '@/domain/stages';
import { newUpdate } from '@/domain/updates';
import { parse } from '@/server/http/input';
import { enforce, found, Refusal } from '@/server/http/refusal';

const TOKEN_SECONDS = 900;

const read = (schema, body) => parse(schema, body ?? {}, 'en');

function route(line, options, answer) {
  return { pattern: new RegExp(`^${line.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`), ...options, answer };
}

/** The access token has a JWT's shape, because the app reads its life from it. */
function signedIn(server, user, refreshToken) {
  const iat = Math.floor(Date.now() / 1000);
  const parts = [{ alg: 'none' }, { iat, exp: iat + TOKEN_SECONDS, jti: randomUUID() }];
  const accessToken = parts.map((part) => `${Buffer.from(JSON.stringify(part)).toString('base64url')}.`).join('');
  server.accessTokens.set(accessToken, user);
  server.refreshTokens.set(refreshToken, user);
  return { accessToken, refreshToken, user };
}

/** A step by the team on the stage in the path. */
const work = (line, step) =>
  route(line, { action: 'workOnStage' }, (server, call) =>
    server.save('stage', step(found(server.records.stage.get(call.id)), call, server)),
  );

export const routes = [
  route('POST /auth/login', { open: true }, (server, { body }) => {
    const { accountId, password } = read(signInInput, body);
    const account = server.accounts.find((each) => each.user.email === accountId && each.password === password);
    if (!account) throw new Refusal('wrong_credentials');
    return signedIn(server, account.user, randomUUID());
  }),

  route('POST /auth/refresh', { open: true }, (server, { body }) => {
    const { refreshToken } = read(refreshInput, body);
    if (!server.refreshTokens.has(refreshToken)) throw new Refusal('not_signed_in');
    return signedIn(server, server.refreshTokens.get(refreshToken), refreshToken);
  }),

  route('GET /sync', {}, (server, { by, query }) => server.sync(by, query)),

  route(
    'POST /projects/:projectId/updates',
    { action: 'postUpdate', status: 201 },
    (server, { projectId, body, by, at }) => {
      if (projectId !== server.project.id) throw new Refusal('not_found');
      const { id = randomUUID(), stageId = null, ...input } = read(newUpdate, body);
      if (server.records.update.has(id)) throw new Refusal('already_exists');
      const author = { authorId: by.id, authorName: by.displayName, authorRole: by.role };
      return server.save('update', { id, projectId, stageId, ...input, ...author, createdAt: at });
    },
  ),

  work('POST /stages/:id/start', (stage, { by, at }, server) => {
    enforce(rules.whyNotStart(stage, server.all('stage'), server.project));
    return rules.started(stage, by, at);
  }),

  work('PATCH /stages/:id/checklist/:itemId', (stage, { itemId, body, by, at }) => {
    const tick = read(tickInput, body);
    enforce(rules.whyNotTick(stage, itemId, tick));
    return rules.ticked(stage, itemId, tick, by, at);
  }),

  work('POST /stages/:id/ready', (stage, { by, at }, server) => {
    enforce(rules.whyNotReady(stage, server.all('issue')));
    return rules.markedReady(stage, by, at);
  }),

  route('POST /stages/:id/inspections', { action: 'inspect', status: 201 }, (server, { id, body, by, at }) => {
    const [stage, input] = [found(server.records.stage.get(id)), read(newInspection, body)];
    enforce(rules.whyNotDecide(stage, input.stageVersion));
    const { inspection, issues } = recordedDecision(stage, input, by, at, randomUUID);
    issues.forEach((issue) => server.save('issue', issue));
    server.save('stage', rules.decided(stage, inspection));
    return server.save('inspection', inspection);
  }),

  route('POST /projects/:projectId/issues', { status: 201 }, (server, { projectId, body, by, at }) => {
    if (projectId !== server.project.id) throw new Refusal('not_found');
    const { id = randomUUID(), ...input } = read(newIssue, body);
    return server.save('issue', raisedIssue({ id, ...input }, projectId, by, at));
  }),

  route('POST /issues/:id/status', {}, (server, { id, body, by, at }) => {
    const [issue, move] = [found(server.records.issue.get(id)), read(issueMove, body)];
    enforce(whyNotMoveIssue(issue, move.status, by.role, new Date(at)));
    return server.save('issue', movedIssue(issue, move, by, at));
  }),
];
