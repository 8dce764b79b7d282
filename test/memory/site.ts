import { MemoryServer } from './server';

export const PASSWORD = 'saoek1234';

export const housePlan = {
  name: 'Baan Suan',
  plotLabel: 'Plot 7',
  startDate: '2027-03-01',
  plannedEndDate: '2028-02-29',
  contractTotal: '1000000.00',
  stages: [
    {
      title: 'Foundations',
      amount: '400000.00',
      weightPercent: 40,
      checklist: [{ text: 'Piles driven' }, { text: 'Footings cast' }],
    },
    { title: 'Roof', amount: '600000.00', weightPercent: 60, checklist: [{ text: 'Tiles laid' }] },
  ],
};

/** The body of a request's answer. Throws unless the server says yes. */
export async function ok(request) {
  const { status, body } = await request;
  if (status >= 300) throw new Error(`${status} ${JSON.stringify(body)}`);
  return body;
}

/** The usual steps on a house's first stage, through the API of either server. */
export async function siteOf({ customer, staff }) {
  const records = async () => (await ok(customer.send('GET', '/sync'))).changes.records;
  const first = await records();
  const [stage, nextStage] = [1, 2].map((order) => first.stage.find((each) => each.order === order));
  const [projectPath, stagePath] = [`/projects/${stage.projectId}`, `/stages/${stage.id}`];

  const start = ({ id } = stage) => staff.send('POST', `/stages/${id}/start`);
  const tick = (item, done = true) => staff.send('PATCH', `${stagePath}/checklist/${item.id}`, { done });
  const markReady = () => staff.send('POST', `${stagePath}/ready`);
  const decide = ({ version }, decision) =>
    customer.send('POST', `${stagePath}/inspections`, { stageVersion: version, ...decision });
  const moveIssue = (id, status, by = staff) => by.send('POST', `/issues/${id}/status`, { status });

  async function makeReady() {
    await ok(start());
    for (const item of stage.checklist) await ok(tick(item));
    return ok(markReady());
  }
  const reject = async (text) => ok(decide(await makeReady(), { result: 'rejected', defects: [{ text }] }));

  const steps = { start, tick, markReady, decide, moveIssue, makeReady, reject };
  return { customer, staff, stage, nextStage, projectPath, stagePath, records, ...steps };
}

/** A fresh in-memory server with one house, its customer and a member of staff. */
export async function memorySite() {
  const server = new MemoryServer(housePlan);
  async function person(role) {
    const { email } = server.enrol({ role, displayName: `Test ${role}`, email: `${role}@example.com` }, PASSWORD);
    const session = await ok(server.send('POST', '/auth/login', { accountId: email, password: PASSWORD }));
    const send = (method, url, body, headers) =>
      server.send(method, url, body, { Authorization: `Bearer ${session.accessToken}`, ...headers });
    return { session, user: session.user, send };
  }
  return { server, ...(await siteOf({ customer: await person('customer'), staff: await person('staff') })) };
}
