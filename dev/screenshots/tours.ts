// Walks through every screen and state. `see(app, name)` is called at each: to photograph it, or to check it.
import { asFile } from '@/test/support/browser';
import { answerWith, deliver, onRequests } from '@/test/support/link';
import { pdf } from '@/test/support/samples';
import { drawPicture } from '../demo/pictures';
import { ON_PURPOSE } from './stage';

const containing = (text) => new RegExp(text.replace(/[+()]/g, '\\$&'));
const photos = (...scenes) => Promise.all(scenes.map(async (scene) => asFile('site.jpg', await drawPicture(scene))));
const stall = () => new Promise(() => undefined);

function guide(app, see) {
  const here = (name) => see(app, name);
  return { ...app, here, visit: (name, path) => app.page.goto(path).then(() => here(name)) };
}

async function signingIn({ open, admin }, see) {
  const { t, here, visit, tap, field, text, submitSignIn } = guide(await open(), see);
  await visit('sign-in', '/');
  await submitSignIn('nobody@example.com');
  await text(t('problems.wrong_credentials')).waitFor();
  await here('sign-in-refused');
  await tap(t('auth.forgot'));
  await here('forgot');
  await tap(t('auth.sendCode'));
  await here('reset-code');
  await tap(t('auth.backToSignIn'));
  const details = {
    role: 'customer',
    displayName: 'กมล',
    email: 'first@example.com',
    locale: (await admin.get('/me')).locale,
  };
  await submitSignIn(details.email, (await admin.post('/users', details)).temporaryPassword);
  await field(t('auth.newPassword')).fill('short');
  await tap(t('auth.savePassword'));
  await here('new-password');
  await field(t('auth.newPassword')).fill('long enough 1');
  await tap(t('auth.savePassword'));
  await text(t('projects.empty')).waitFor();
  await here('no-project');
}

async function homeowner({ open, owner, house }, see) {
  const { t, here, visit, tap, tab, field, page, attach, toggle } = guide(await open(owner), see);
  await here('home');
  await tap(t('projects.section.update'));
  for (const section of ['update', 'stage', 'photo', 'appointment', 'issue', 'document']) {
    await tab(t(`projects.section.${section}`));
    await here(`${section}s`);
  }
  await toggle(t('documents.keepOffline')).click();
  await tap(t('documents.storage'));
  await here('storage');
  const documents = await house.list('documents');
  const { id: current, replacesId } = documents.find((document) => document.replacesId);
  await visit('document', `/documents/${current}`);
  await page.goto(`/documents/${replacesId}`);
  await page.getByText(t('documents.replaced')).waitFor();
  await tap(t('common.open'));
  await here('document-replaced');
  await visit('album', `${house.path}/album?category=structure`);
  await page
    .getByRole('button', { name: t('photos.takenAt', { at: '' }).trim() })
    .first()
    .click();
  await here('viewer');
  await visit('update', `/updates/${(await house.list('updates')).find((update) => update.photoIds.length).id}`);
  await visit('issue', `/issues/${(await house.list('issues')).find((issue) => issue.category === 'question').id}`);
  await visit('new-issue', `${house.path}/new-issue`);
  await visit('appointment', `/appointments/${(await house.list('appointments'))[0].id}`);
  await tap(t('appointments.askToMove'));
  await tap(t('appointments.sendRequest'));
  await here('reschedule-errors');
  await visit('stage-accepted', `/stages/${(await house.stage(4)).id}`);
  await visit('stage-photos', `/stages/${(await house.stage(4)).id}/photos`);
  await visit('stage-to-inspect', `/stages/${(await house.stage(5)).id}`);
  await tap(t('inspections.noteDefect'));
  await field(t('inspections.finding.defects.text')).fill('น้ำรั่วที่ปั๊มน้ำ ผู้ใหญ่เห็นเมื่อเช้า');
  await attach(t('photos.library'), await photos('crack'));
  await here('report-defects');
  await tap(t('inspections.keepInspecting'));
  await tap(t('inspections.accept'));
  await here('accept');
  await visit('inbox', '/inbox');
  await visit('profile', '/profile');
  await visit('account', '/account');
  await visit('password', '/password');
}

async function survey({ open, owner, house, admin }, see) {
  const { t, here, visit, tap, page } = guide(await open(owner), see);
  const [{ id }] = await owner.list('/surveys');
  await tap(containing(t('notices.surveyOpened')));
  await here('survey-start');
  await tap(t('surveys.begin'));
  for (const name of ['survey-rating', null]) {
    await page.getByRole('radio').nth(3).click();
    if (name) await here(name);
    await tap(t('common.next'));
  }
  await page.getByRole('textbox').fill('ดีมากค่ะ');
  await here('survey-text');
  await tap(t('common.next'));
  await here('survey-review');
  await tap(t('surveys.submit'));
  await here('survey-thanks');
  await visit('survey-submitted', `/surveys/${id}`);
  const other = await house.survey({
    title: 'สีหลังคา',
    questions: [{ kind: 'choice', prompt: 'ชอบสีหลังคาแบบใด', options: ['แดงอิฐ', 'เทา', 'น้ำตาล'] }],
  });
  await page.goto(`/surveys/${other.id}`);
  await tap(t('surveys.begin'));
  await page.getByRole('radio').first().click();
  await here('survey-choice');
  await admin.post(`/surveys/${other.id}/close`);
  await page.getByText(t('problems.survey_closed')).waitFor();
  await here('survey-closed');
}

async function foreman({ open, house, houseOf, starting, reworking, ...people }, see) {
  const { t, here, visit, tap, field, attach, page, confirm } = guide(await open(people.foreman), see);
  const [begun, rework] = [await houseOf(starting), await houseOf(reworking)];
  await here('projects');
  await visit('waiting', '/waiting');
  await visit('staff-home', rework.path);
  await tap(t('projects.add.update'));
  await field(t('updates.text')).fill('ติดตั้งที่ปั๊มน้ำเรียบร้อยครับ');
  await attach(t('photos.library'), await photos(3, 'pipes'));
  await here('compose');
  await tap(containing(`${t('stages.field')}:`));
  await here('choose-stage');
  await visit('stage-rework', `/stages/${(await rework.stage(3)).id}`);
  await visit('staff-issue', `/issues/${(await rework.list('issues')).find((issue) => issue.status === 'open').id}`);
  await tap(t('issues.move.resolved'));
  await here('resolve');
  await visit('stage-in-progress', `/stages/${(await begun.stage(2)).id}`);
  await tap(containing(t('stages.addEvidence', { item: '' })));
  await here('evidence');
  await visit('stage-pending', `/stages/${(await begun.stage(3)).id}`);
  await page.goto(`${house.path}/new-document`);
  await attach(t('documents.chooseFiles'), [
    asFile('ใบเสร็จ งวด 5.pdf', pdf(300_000)),
    asFile('ราคา.pdf', Buffer.from('PK\x03\x04')),
  ]);
  await here('upload');
  await visit(
    'staff-document',
    `/documents/${(await house.list('documents')).find(({ type }) => type === 'receipt').id}`,
  );
  await tap(t('documents.edit'));
  await here('edit-document');
  await visit('new-appointment', `${house.path}/new-appointment`);
  await visit('staff-appointment', `/appointments/${(await house.list('appointments'))[0].id}`);
  await confirm(t('appointments.cancel'));
  await here('appointment-cancelled');
}

async function states({ open, bareHouse }, see) {
  const house = await bareHouse();
  const app = await open();
  const { t, here, visit, tap, tab, field, page, link, submitSignIn, text, attach } = guide(app, see);
  let release;
  const held = new Promise((resolve) => (release = resolve));
  link.fault = onRequests(/sync/, (...trip) => held.then(() => deliver(...trip)));
  await page.goto('/');
  await submitSignIn(house.customer.user.email);
  await page.getByRole('progressbar').waitFor();
  await here('loading');
  release();
  await tap(t('projects.section.update'));
  for (const section of ['update', 'photo', 'document', 'appointment', 'issue']) {
    await tab(t(`projects.section.${section}`));
    await here(`no-${section}s`);
  }
  await visit('no-notices', '/inbox');
  await visit('nothing-unsent', '/unsent');
  await visit('nothing-stored', '/storage');
  await visit('gone', `/issues/${house.id}`);

  await house.document({ name: 'ใบเสร็จรับเงิน งวดที่ 1' });
  const stage = await house.makeReady(1);
  link.fault = onRequests(/\/file|POST .*photos/, stall, 2);
  await page.goto(`${house.path}/sections?tab=issue`);
  await tap(t('projects.add.issue'));
  await field(t('issues.title')).fill('น้ำรั่วที่ฝ้า');
  await attach(t('photos.library'), await photos('crack', 'pipes'));
  await tap(t('issues.send'));
  await here('uploading');
  await tab(t('projects.section.document'));
  await tap(/^ใบเสร็จรับเงิน/);
  await here('downloading');
  app.goOffline();
  await here('download-offline');
  await visit('not-on-device', `/issues/${house.id}`);
  await page.goto(`/stages/${stage.id}`);
  await tap(t('inspections.report'));
  await field(t('inspections.finding.defects.text')).fill('สีผนังห้องนั่งเล่นไม่สม่ำเสมอ');
  await tap(t('inspections.sendReport'));
  await here('decision-pending');
  await visit('unsent', '/unsent');
  await page.goto('/profile');
  await tap(t('profile.signOut'));
  await here('sign-out-warning');
  await house.customer.post(`/stages/${stage.id}/inspections`, { result: 'accepted', stageVersion: stage.version });
  await page.goto('/unsent');
  await text(t('outbox.heading')).waitFor();
  await app.goOnline();
  await app.button(t('common.edit')).waitFor();
  await here('refused');
  await tap(t('common.edit'));
  await here('refused-draft');
}

/** Runs in the page: makes a built-in method throw, until `mend` is called. */
function breakMethod([type, method, message]) {
  const { prototype } = globalThis[type];
  globalThis.mend = Object.assign.bind(null, prototype, { [method]: prototype[method] });
  prototype[method] = () => {
    throw new Error(message);
  };
}

async function mishaps({ open, bareHouse }, see) {
  const house = await bareHouse();
  const names = { damaged: 'แบบโครงสร้าง', refused: 'ใบเสนอราคา', no_space: 'แบบระบบไฟฟ้า' };
  for (const name of Object.values(names)) await house.document({ name });
  await house.appointment();
  const { t, here, visit, tap, tab, text, page, link } = guide(await open(house.customer), see);
  const fail = (state) =>
    tap(new RegExp(`^${names[state]}`)).then(() =>
      text(t(`documents.file.${state}`))
        .first()
        .waitFor(),
    );
  await page.evaluate(() => localStorage.setItem('notifications', 'denied'));
  await visit('reminders-blocked', `${house.path}/sections?tab=appointment`);

  await tab(t('projects.section.document'));
  link.fault = onRequests(/\/file/, answerWith(200, pdf(), { 'Content-Type': 'application/pdf' }), Infinity);
  await fail('damaged');
  link.fault = onRequests(/\/file/, answerWith(404, { code: 'not_found', message: t('problems.not_found') }));
  await fail('refused');
  await page.evaluate(breakMethod, ['IDBObjectStore', 'put', ON_PURPOSE]);
  await fail('no_space');
  await page.evaluate('void mend()');
  await here('downloads-failed');

  await house.update({ text: 'เทพื้นชั้นสองแล้ว' });
  await text(t('notices.update')).waitFor();
  await here('push');
  await page.evaluate(breakMethod, ['Date', 'toISOString', ON_PURPOSE]);
  await tab(t('projects.section.update'));
  await text(t('common.crashed')).waitFor();
  await page.evaluate('void mend()');
  await here('crash');
  await tap(t('common.retry'));
  await text('บ้านคุณสุดา').first().waitFor();
}

async function office({ open, admin, house, owner }, see) {
  const app = await open(admin);
  const { t, here, visit, tap, tab, field, page, pickDate, radio } = guide(app, see);
  const directory = (name) => page.goto('/admin').then(() => tab(t(`admin.tab.${name}`)));
  await here('all-projects');
  await visit('admin', '/admin');
  await tap(containing((await admin.get(house.path)).name));
  for (const part of ['details', 'stages', 'members']) {
    await tab(t(`admin.part.${part}`));
    await here(`project-${part}`);
  }
  await tap(t('admin.addMember.customer'));
  await here('add-member');
  await directory('projects');
  await tap(t('admin.newProject'));
  await field(t('admin.projectName')).fill('บ้านคุณกมล');
  await field(t('admin.plot')).fill('E5');
  await field(t('admin.contractTotal')).fill('3,450,000');
  await pickDate(t('admin.startDate'), '2027-03-01');
  await pickDate(t('projects.plannedEnd'), '2028-02-29');
  await here('new-project');
  await tap(t('common.next'));
  await here('new-project-stages');
  await tap(t('common.next'));
  await here('new-project-review');
  await directory('people');
  await here('people');
  await tap(containing(owner.user.email));
  await here('person');
  await directory('people');
  await tap(t('admin.newPerson'));
  await field(t('profile.name')).fill('ประยูร มั่นคง');
  await field(t('profile.phone')).fill('080-000-0009');
  await here('new-person');
  await tap(t('admin.createPerson'));
  await here('temporary-password');
  await directory('surveys');
  await here('surveys');
  await tap(containing(t('results.followUps')));
  await here('follow-ups');
  await directory('surveys');
  await tap(containing(t('results.template.handover')));
  await here('pooled-results');
  await tap(t('results.useTemplate'));
  await radio(t('builder.kind.rating')).first().waitFor();
  await here('builder');
  await tap(t('builder.save'));
  await here('survey-draft');
  await visit('survey-results', `/surveys/${(await admin.list('/follow-ups'))[0].surveyId}`);
  app.goOffline();
  await visit('admin-offline', '/admin');
}

export const tours = { signingIn, homeowner, survey, foreman, states, office, mishaps };
