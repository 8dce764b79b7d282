import { beforeAll, expect, test } from 'vitest';
import { startCompany } from '../support/company';
import { seeded } from '../support/samples';
import { withClock } from './support/clock';
import { eventually, phoneOf } from './support/phone';
import { badNetwork, labelsIn, serverView, writesBy } from './support/simulation';

const ACTIONS = Number(process.env.SAOEK_SIMULATION_ACTIONS || 300);
/** It fixes what is drawn. How requests interleave is still up to the machine. */
const SEED = process.env.SAOEK_SIMULATION_SEED || 'saoek';
const HOUR_MS = 3_600_000;

let company;
beforeAll(async () => {
  company = await startCompany();
  return company.stop;
});

/** Answers with the write, and whether its user saw it saved. With `killed`, the app ends at a random step of it. */
async function write(turn, killed) {
  const { phone, person, random, label } = turn;
  const command = await random.pick(writesBy[person.user.role])(turn);
  if (!command) return undefined;
  const { run, workspace } = phone;
  if (killed) run.callsLeft = random.below(40);
  const saved = await Promise.race([phone.submit(command, { label }).then(() => true), run.ended]);
  if (killed) {
    await Promise.race([workspace.refresh(), run.ended]);
    await phone.launch();
  }
  return { label, saved, labelled: JSON.stringify(command).includes(label) };
}

const actions = [
  ...Array(9).fill((turn) => write(turn, false)),
  ...Array(2).fill((turn) => write(turn, true)),
  ...Array(4).fill(({ phone }) => phone.workspace.refresh()),
  ...Array(3).fill(({ phone }) => {
    phone.link.restore();
    return phone.workspace.refresh();
  }),
  ({ phone }) => phone.link.cut(),
  ({ phone }) => phone.spoilAccessToken(),
];

const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

/** The labels of a phone's refused items, each of which must say why and still have its draft. */
function refusedOn(phone) {
  return phone.outbox.map(({ id, refusal }) => {
    const draft = phone.workspace.kept.get(`draft:${id}`);
    expect(refusal).toEqual({ code: expect.any(String), message: expect.any(String) });
    expect(draft).toEqual({ label: expect.any(String) });
    return draft.label;
  });
}

test(
  `${ACTIONS} actions on four unlucky phones lose nothing and double nothing`,
  { timeout: 120_000 + ACTIONS * 500 },
  async () => {
    const random = seeded(SEED);
    const house = await company.house();
    const spouse = await house.add(await company.person('customer'));
    const users = [];
    for (const [person, hoursWrong] of [
      [house.staff, 0],
      [house.staff, -30],
      [house.customer, 400],
      [spouse, -0.2],
    ]) {
      const clock = (now) => now + hoursWrong * HOUR_MS;
      const phone = await withClock(clock, () => phoneOf(person));
      phone.link.fault = badNetwork(seeded(`${SEED} ${hoursWrong}`));
      users.push({ person, phone, clock });
    }

    const writes = [];
    for (let count = 0; count < ACTIONS; count++) {
      const user = random.pick(users);
      const made = await withClock(user.clock, () =>
        random.pick(actions)({ ...user, house, random, label: `Written at step ${count}.` }),
      );
      if (made?.labelled) writes.push(made);
    }

    for (const { phone, clock } of users) {
      phone.link.fault = () => undefined;
      phone.link.restore();
      await withClock(clock, () => phone.drain());
    }

    const stored = labelsIn(await serverView(house, house.staff));
    const refused = users.flatMap(({ phone }) => refusedOn(phone));
    const outcomes = [...stored, ...refused];
    const doubled = outcomes.filter((label, index) => outcomes.indexOf(label) !== index);
    const lost = writes.filter(({ saved, label }) => saved && !outcomes.includes(label));
    expect({ doubled, lost }).toEqual({ doubled: [], lost: [] });

    // A run in which little got through, or nothing went wrong, would prove nothing.
    expect(stored.length).toBeGreaterThan(ACTIONS / 10);
    expect(refused).not.toEqual([]);
    expect(writes.filter(({ saved }) => !saved)).not.toEqual([]);

    for (const { phone, person } of users) {
      // A certificate may still be on its way.
      await eventually(async () => {
        const view = await serverView(house, person);
        await phone.sync();
        for (const [kind, records] of Object.entries(view))
          expect(byId(await phone.records(kind)), kind).toEqual(byId(records));
      });
    }
  },
);
