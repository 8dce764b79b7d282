import { randomUUID } from 'node:crypto';
import { may } from '@/domain/permissions';
import { currentStage, progressPercent } from '@/domain/progress';
import { newProject, project as projectSchema } from '@/domain/projects';
import { replanned } from '@/domain/stagePlanning';
import { problemText } from '@/locales/problems';
import { found, Refusal } from '@/server/http/refusal';
import { routes } from './routes';

const HOLD_MS = 15_000;

/** The API of one project, in memory and with no socket. Its rules are the domain's, and it stores no files. */
export class MemoryServer {
  accounts = [];
  /** The user behind each token. */
  accessTokens = new Map();
  refreshTokens = new Map();
  records = { stage: new Map(), update: new Map(), issue: new Map(), inspection: new Map() };
  revision = 0;
  answersByKey = new Map();
  heldSyncs = new Set();

  constructor(projectInput) {
    const { stages, ...details } = newProject.parse(projectInput);
    const at = new Date().toISOString();
    this.project = {
      ...details,
      houseModel: details.houseModel ?? null,
      id: randomUUID(),
      status: 'active',
      createdAt: at,
    };
    replanned([], stages, { projectId: this.project.id, at, newId: randomUUID }).forEach((stage) =>
      this.save('stage', stage),
    );
  }

  /** Makes an account that is a member of the project. */
  enrol(details, password) {
    const defaults = {
      phone: null,
      locale: 'en',
      mustChangePassword: false,
      active: true,
      pushTokens: [],
      mutedKinds: [],
    };
    const user = { id: randomUUID(), createdAt: new Date().toISOString(), ...defaults, ...details };
    this.accounts.push({ user, password });
    return user;
  }

  all(kind) {
    return [...this.records[kind].values()];
  }

  save(kind, record) {
    this.records[kind].set(record.id, record);
    this.revision += 1;
    this.heldSyncs.forEach((wake) => wake());
    return record;
  }

  /** After any change, the project goes whole. */
  async sync(user, { cursor, wait }) {
    if (wait === 'true' && cursor === String(this.revision)) await this.nextChange();
    if (cursor === String(this.revision)) return { active: true };
    const stages = this.all('stage');
    const project = projectSchema.parse({
      ...this.project,
      progressPercent: progressPercent(stages),
      currentStage: currentStage(stages) ?? null,
    });
    const records = {
      project: [project],
      ...Object.fromEntries(Object.keys(this.records).map((kind) => [kind, this.all(kind)])),
    };
    const whole = { projectIds: [project.id], wholeProjects: [project.id], wholeKinds: [], removed: [] };
    return { active: true, changes: { cursor: String(this.revision), more: false, user, records, ...whole } };
  }

  nextChange() {
    return new Promise((resolve) => {
      const wake = () => {
        clearTimeout(timer);
        this.heldSyncs.delete(wake);
        resolve();
      };
      const timer = setTimeout(wake, HOLD_MS);
      this.heldSyncs.add(wake);
    });
  }

  /** Answers with a status and a body, which shares no object with the records. */
  async send(method, url, body, headers = {}) {
    try {
      return JSON.parse(JSON.stringify(await this.handle(method, url, body, headers)));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { status, problem, details } = error;
      return { status, body: { code: problem.code, message: problemText(problem, 'en'), fields: details.fields } };
    }
  }

  async handle(method, url, body, headers) {
    const [path, search] = url.split('?');
    const line = `${method} ${path}`;
    const { pattern, open, action, status = 200, answer } = found(routes.find((route) => route.pattern.test(line)));
    const by = this.accessTokens.get(headers.Authorization?.replace('Bearer ', ''));
    if (!open && !by) throw new Refusal('not_signed_in');
    if (action && !may(by.role, action)) throw new Refusal('wrong_role');

    const key = headers['Idempotency-Key'] && `${by?.id} ${line} ${headers['Idempotency-Key']}`;
    const query = Object.fromEntries(new URLSearchParams(search));
    const call = { ...pattern.exec(line).groups, by, body, query, at: new Date().toISOString() };
    const result = this.answersByKey.get(key) ?? answer(this, call);
    if (key) this.answersByKey.set(key, result);
    return { status, body: await result };
  }
}
