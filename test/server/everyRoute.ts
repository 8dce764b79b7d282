import { formOf, PASSWORD } from '@/dev/server/caller';
import { projectInput } from '../support/company';
import { answersOf, inHours, surveyInput } from '../support/house';
import { jpeg } from '../support/samples';

const everyRole = ['customer', 'staff', 'admin'];
const team = ['staff', 'admin'];

/** Who may call a route. With `ofHouse`, it names a record that only the house's members may know of. */
export const anybody = { roles: everyRole };
const signedIn = { roles: everyRole };
const admins = { roles: ['admin'] };
const members = { roles: everyRole, ofHouse: true };
const houseTeam = { roles: team, ofHouse: true };
const houseAdmins = { roles: ['admin'], ofHouse: true };
const houseCustomers = { roles: ['customer'], ofHouse: true };
const surveyReaders = { roles: ['customer', 'admin'], ofHouse: true, roleFirst: true };
const surveyAnswerers = { ...surveyReaders, roles: ['customer'] };

export const report = {
  kind: 'crash',
  platform: 'ios',
  appVersion: '1.0.0',
  errorName: 'TypeError',
  frames: ['render:1:20'],
};

/** Every route: who may call it, and a body that it takes. A body with a `file` goes as a form. */
const table = (ids = {}, file = undefined) => ({
  'GET /health': [anybody],
  'POST /diagnostics': [anybody, report],
  'POST /auth/login': [anybody, { accountId: 'admin@example.com', password: PASSWORD }],
  'POST /auth/refresh': [anybody, { refreshToken: 'unknown' }],
  'POST /auth/logout': [anybody, { refreshToken: 'unknown' }],
  'POST /auth/forgot': [anybody, { accountId: 'nobody@example.com' }],
  'POST /auth/reset': [anybody, { accountId: 'nobody@example.com', code: '123456', newPassword: 'another1234' }],
  'GET /sync': [signedIn],
  'GET /me': [signedIn],
  'PATCH /me': [signedIn, { displayName: 'Somchai', locale: 'en', mutedKinds: ['update'] }],
  'PUT /me/push-tokens/:token': [signedIn],
  'DELETE /me/push-tokens/:token': [signedIn],
  'GET /notifications': [signedIn],
  'POST /notifications/read': [signedIn, { ids: [ids.projects] }],
  'GET /waiting': [{ roles: team }],
  'GET /users': [admins],
  'POST /users': [admins, { role: 'staff', displayName: 'New', email: 'new@example.com', phone: '0812345678' }],
  'GET /users/:id': [admins],
  'PATCH /users/:id': [admins, { displayName: 'Renamed', phone: '0898765432', active: true }],
  'POST /users/:id/temporary-password': [admins],
  'GET /projects': [signedIn],
  'POST /projects': [admins, projectInput([100])],
  'GET /projects/:id': [members],
  'PATCH /projects/:id': [
    houseAdmins,
    { name: 'Renamed', startDate: '2027-03-02', contractTotal: '5', status: 'active' },
  ],
  'GET /projects/:id/members': [houseAdmins],
  'PUT /projects/:id/members/:userId': [houseAdmins],
  'DELETE /projects/:id/members/:userId': [houseAdmins],
  'GET /projects/:id/stages': [members],
  'PUT /projects/:id/stages': [houseAdmins, { stages: [{ ...onlyStage, id: ids.stages }] }],
  'POST /stages/:id/start': [houseTeam],
  'PATCH /stages/:id/checklist/:itemId': [houseTeam, { done: true, photoIds: [] }],
  'POST /stages/:id/ready': [houseTeam],
  'GET /stages/:id/inspections': [members],
  'POST /stages/:id/inspections': [
    houseCustomers,
    { result: 'rejected', stageVersion: 4, defects: [{ text: 'The wall is cracked', checklistItemId: ids.checklist }] },
  ],
  'GET /stage-templates': [admins],
  'POST /stage-templates': [admins, { name: 'Two storeys', projectId: ids.projects }],
  'DELETE /stage-templates/:id': [admins],
  'GET /projects/:id/updates': [members],
  'POST /projects/:id/updates': [houseTeam, { text: 'Roof on', stageId: ids.stages, photoIds: [] }],
  'GET /projects/:id/photos': [members],
  'POST /projects/:id/photos': [members, { category: 'roof', takenAt: inHours(-1), file }],
  'GET /photos/:id': [members],
  'GET /photos/:id/thumb': [members],
  'GET /projects/:id/documents': [members],
  'POST /projects/:id/documents': [
    houseTeam,
    { type: 'plan', name: 'Plan', stageId: ids.stages, replacesId: '', file },
  ],
  'GET /documents/:id/file': [members],
  'GET /documents/:id/thumb': [members],
  'PATCH /documents/:id': [houseTeam, { type: 'plan', name: 'Renamed', stageId: ids.stages }],
  'DELETE /documents/:id': [houseTeam],
  'GET /projects/:id/issues': [members],
  'POST /projects/:id/issues': [
    members,
    { title: 'Which tiles?', category: 'question', stageId: ids.stages, photoIds: [] },
  ],
  'GET /issues/:id': [members],
  'POST /issues/:id/status': [houseTeam, { status: 'acknowledged', note: 'Seen', photoIds: [] }],
  'GET /issues/:id/messages': [members],
  'POST /issues/:id/messages': [members, { text: 'Any news?', photoIds: [] }],
  'GET /projects/:id/appointments': [members],
  'POST /projects/:id/appointments': [
    houseTeam,
    { type: 'other', place: 'Office', startAt: inHours(5), endAt: inHours(6) },
  ],
  'POST /appointments/:id/status': [
    houseCustomers,
    { status: 'reschedule_requested', requestedTime: inHours(99), requestReason: 'Away' },
  ],
  'GET /surveys': [signedIn],
  'POST /surveys': [admins, { ...surveyInput, projectId: ids.projects, closesAt: inHours(99) }],
  'GET /surveys/:id': [surveyReaders],
  'PUT /surveys/:id': [admins, surveyInput, { surveys: ids.draft }],
  'DELETE /surveys/:id': [admins, undefined, { surveys: ids.draft }],
  'POST /surveys/:id/open': [admins],
  'POST /surveys/:id/remind': [admins],
  'GET /surveys/:id/responses': [surveyReaders],
  'POST /surveys/:id/responses': [surveyAnswerers, answersOf(5, 'Care', 'Thanks')],
  'POST /surveys/:id/close': [admins],
  'GET /surveys/:id/results': [admins],
  'GET /surveys/:id/responses.csv': [admins],
  'GET /survey-templates': [admins],
  'PUT /survey-templates/:template': [admins, { afterStages: [2], onHandover: true }],
  'GET /survey-templates/:template/results': [admins],
  'GET /survey-templates/:template/responses.csv': [admins],
  'GET /follow-ups': [admins],
  'POST /follow-ups/:id': [admins, { note: 'Phoned' }],
  'POST /auth/password': [signedIn, { currentPassword: PASSWORD, newPassword: 'another1234' }],
});

const onlyStage = {
  title: 'All the work',
  amount: '1000000.00',
  weightPercent: 100,
  checklist: [{ text: 'Build it' }],
};

export const routeNames = Object.keys(table());

export const furnishedHouse = async (company) =>
  furnish(await company.house({ stages: [onlyStage] }), (await company.person('staff')).user);

/**
 * Gives a house one record of every kind, and answers with a request for every route. Sent in order by the right role,
 * they succeed. `user` is a spare account for the admin's routes to work on.
 */
export async function furnish(house, user) {
  const [stage, photo, file] = [await house.stage(1), await house.photo(), await jpeg()];
  await house.update({ photoIds: [photo.id] });
  const complaint = await house.customer.post(`/surveys/${(await house.survey()).id}/responses`, answersOf(1, 'Speed'));

  // A path's parameter is found here by the segment before it.
  const ids = {
    projects: house.id,
    stages: stage.id,
    checklist: stage.checklist[0].id,
    photos: photo.id,
    documents: (await house.document({}, file)).id,
    issues: (await house.issue()).id,
    appointments: (await house.appointment()).id,
    surveys: (await house.survey()).id,
    draft: (await house.admin.post('/surveys', surveyInput)).id,
    users: user.id,
    members: user.id,
    'follow-ups': complaint.id,
    'stage-templates': (await house.admin.post('/stage-templates', { name: 'Usual', projectId: house.id })).id,
    'survey-templates': 'handover',
    'push-tokens': 'a-token',
  };
  const requests = Object.entries(table(ids, file)).map(([name, [who, body, otherIds]]) => {
    const [method, pattern] = name.split(' ');
    const path = pattern.replace(/([\w-]+)\/:\w+/g, (_, kind) => `${kind}/${otherIds?.[kind] ?? ids[kind]}`);
    return { name, who, method, path, body };
  });
  return { house, ids, requests };
}

export function send(caller, { method, path, body }) {
  if (!Buffer.isBuffer(body?.file)) return caller.send(method, path, body);
  const { file, ...fields } = body;
  return caller.send(method, path, formOf(fields, file));
}
