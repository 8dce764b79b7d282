import { formOf } from '@/dev/server/caller';
import { jpeg, pdf } from './samples';

/** A project with one customer and one member of staff, and their usual steps through the API. */
export class House {
  constructor({ project, admin, customer, staff }) {
    Object.assign(this, { id: project.id, path: `/projects/${project.id}`, admin, customer, staff });
  }

  async add(person) {
    await this.admin.ok('PUT', `${this.path}/members/${person.user.id}`);
    return person;
  }

  remove(person) {
    return this.admin.ok('DELETE', `${this.path}/members/${person.user.id}`);
  }

  list(what) {
    return this.admin.list(`${this.path}/${what}?limit=100`);
  }

  async stage(order) {
    return (await this.list('stages'))[order - 1];
  }

  async percent() {
    return (await this.admin.get(this.path)).progressPercent;
  }

  async makeReady(order) {
    const { id, status, checklist } = await this.stage(order);
    if (status === 'pending') await this.staff.post(`/stages/${id}/start`);
    for (const item of checklist) await this.staff.ok('PATCH', `/stages/${id}/checklist/${item.id}`, { done: true });
    return this.staff.post(`/stages/${id}/ready`);
  }

  async accept(order, details = {}) {
    const { id, version } = await this.makeReady(order);
    return this.customer.post(`/stages/${id}/inspections`, { result: 'accepted', stageVersion: version, ...details });
  }

  reject(order, details = {}) {
    return this.accept(order, { result: 'rejected', comment: 'The wall is cracked', ...details });
  }

  async photo(fields = {}, by = this.staff) {
    return by.post(`${this.path}/photos`, formOf(fields, await jpeg()));
  }

  update(details = {}) {
    return this.staff.post(`${this.path}/updates`, { text: 'Slab poured', ...details });
  }

  document(fields = {}, bytes = pdf()) {
    return this.staff.post(`${this.path}/documents`, formOf({ type: 'receipt', name: 'Receipt', ...fields }, bytes));
  }

  issue(details = {}) {
    return this.customer.post(`${this.path}/issues`, { title: 'A tap drips', category: 'defect', ...details });
  }

  appointment(hoursAhead = 72, details = {}) {
    const slot = { startAt: inHours(hoursAhead), endAt: inHours(hoursAhead + 1) };
    return this.staff.post(`${this.path}/appointments`, { type: 'inspection', place: 'On site', ...slot, ...details });
  }

  async survey(details = {}) {
    const { id } = await this.admin.post('/surveys', { ...surveyInput, projectId: this.id, ...details });
    return this.admin.post(`/surveys/${id}/open`);
  }
}

export const inHours = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();

export const surveyInput = {
  title: 'How are we doing?',
  questions: [
    { kind: 'rating', prompt: 'Quality' },
    { kind: 'choice', prompt: 'Best part', options: ['Speed', 'Care'] },
    { kind: 'text', prompt: 'Anything else' },
  ],
};

export const answersOf = (...values) => ({
  answers: values.map((value, index) => ({ questionId: `q${index + 1}`, value })),
});
