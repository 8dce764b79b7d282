import { randomUUID } from 'node:crypto';
import { Caller } from '@/dev/server/caller';
import { queue } from '@/server/jobs/queue';
import { report } from '../server/everyRoute';
import { jobsDone } from '../server/replies';
import { projectInput } from '../support/company';
import { answersOf, surveyInput } from '../support/house';
import { jpeg } from '../support/samples';

/** A fixture is opened for years, so whatever must lie ahead lies far ahead. */
export const farAhead = (day) => ({ startAt: `2099-01-${day}T03:00:00.000Z`, endAt: `2099-01-${day}T04:00:00.000Z` });

/** One house with a record of every kind: stage 1 accepted after rework, 2 accepted, 3 ready, 4 and 5 pending. */
export async function furnish(company) {
  const { admin, person, url } = company;
  const [customer, staff] = [
    await person('customer', { email: 'customer@example.com', displayName: 'สมหญิง ใจดี', locale: 'th' }),
    await person('staff', { email: 'staff@example.com', phone: '0812345678' }),
  ];
  const house = await company.house({ ...projectInput([20, 20, 20, 20, 20]), name: 'บ้านริมน้ำ' }, { customer, staff });
  await admin.post('/stage-templates', { name: 'Five stages', projectId: house.id });
  await admin.ok('PUT', '/survey-templates/after_stage', { afterStages: [3], onHandover: false });
  await staff.ok('PUT', `/me/push-tokens/${randomUUID()}`);

  const photoIds = async (by) => [(await house.photo({ category: 'foundation' }, by)).id];
  await house.update({ text: 'เทพื้นแล้ว', stageId: (await house.stage(1)).id, photoIds: await photoIds(staff) });
  const { issueIds } = await house.reject(1, { photoIds: await photoIds(customer) });
  await staff.post(`/issues/${issueIds[0]}/status`, { status: 'resolved', note: 'Filled and painted' });
  await house.accept(1, { reservations: [{ text: 'Paint the sill again' }] });

  const first = await house.document({ type: 'contract', name: 'Contract' });
  const contract = await house.document({ type: 'contract', name: 'Contract, revised', replacesId: first.id });
  const scan = await house.document({ name: 'ใบเสร็จ' }, await jpeg());
  const quotation = await house.document({ type: 'quotation', name: 'Tiles' });
  await staff.ok('DELETE', `/documents/${(await house.document()).id}`);

  const issue = await house.issue({ photoIds: await photoIds(customer) });
  await staff.post(`/issues/${issue.id}/messages`, { text: 'We will look at it' });
  const appointment = await house.appointment(0, farAhead(10));

  const answered = await house.survey();
  const complaint = await customer.post(`/surveys/${answered.id}/responses`, answersOf(1, 'Speed', 'ช้ามาก'));
  await admin.post(`/follow-ups/${complaint.id}`, { note: 'Phoned' });
  await admin.post(`/surveys/${answered.id}/close`);
  await admin.post('/surveys', surveyInput);
  const survey = await house.survey({ closesAt: farAhead(20).startAt });

  await new Caller(url).post('/diagnostics', report);
  await new Caller(url).post('/auth/forgot', { accountId: staff.user.email });
  await house.makeReady(3);
  await jobsDone(company);
  await leaveJobsWaiting(company, house);
  return { house, contract, scan, quotation, issue, appointment, survey };
}

async function leaveJobsWaiting({ db, url, service }, house) {
  await db.pool.query(`
    create function put_off() returns trigger language plpgsql
      as $$ begin new.run_at = '${farAhead(10).startAt}'; return new; end $$;
    create trigger put_off before insert on graphile_worker._private_jobs for each row execute function put_off()`);
  await house.accept(2, { photoIds: [(await house.photo({}, house.customer)).id] });
  await new Caller(url).post('/auth/forgot', { accountId: house.customer.user.email });
  await queue(db, 'sweepMedia', [{ folder: (await service.media.folders())[0] }]);
  await db.run('drop function put_off cascade');
}
