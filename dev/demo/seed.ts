import type { Appointment } from '@/domain/appointments';
import { bangkokDay, DAY_MS } from '@/domain/calendar';
import type { Issue } from '@/domain/issues';
import type { Survey, SurveyTemplate } from '@/domain/surveys';
import { surveyTemplates } from '@/locales/templates/surveys';
import { fromWallClock } from '@/utils/dates';
import { enrol, firstAdmin, type Caller } from '../server/caller';
import type { DevServer } from '../server/devServer';
import { logins, type Login } from './people';
import { Site, STAGE_DAYS, type Crew } from './site';

type People = Record<Login, Caller>;

async function survey(
  admin: Caller,
  template: SurveyTemplate,
  site: Site,
  ...answers: [Caller, ...(string | number)[]][]
): Promise<void> {
  const { id } = await admin.post<Survey>('/surveys', { ...surveyTemplates[template], projectId: site.id });
  await admin.post(`/surveys/${id}/open`);
  for (const [customer, ...values] of answers) {
    await customer.post(`/surveys/${id}/responses`, {
      answers: values.map((value, index) => ({ questionId: `q${index + 1}`, value })),
    });
  }
}

function propose(foreman: Caller, site: Site, inDays: number, details: Partial<Appointment>): Promise<Appointment> {
  const at = (time: string): string => fromWallClock(`${bangkokDay(new Date(Date.now() + inDays * DAY_MS))}T${time}`);
  return foreman.post(`/projects/${site.id}/appointments`, { ...details, startAt: at('10:00'), endAt: at('11:30') });
}

async function handedOver(crew: Crew, { settled, admin }: People): Promise<void> {
  const house = {
    name: 'บ้านคุณธนากร',
    plotLabel: 'แปลง C3 สามพราน นครปฐม',
    houseModel: 'ราชพฤกษ์',
    contractTotal: '3200000.00',
  };
  const site = await new Site(crew, { ...house, owners: [settled], daysAgo: 9 * STAGE_DAYS, roof: '#475569' }).sign();
  await site.complete(8);
  await admin.ok('PATCH', `/projects/${site.id}`, { status: 'handed_over' });
  await survey(admin, 'handover', site, [
    settled,
    5,
    5,
    4,
    4,
    'ความตรงต่อเวลา',
    'แนะนำแน่นอน',
    'ได้เห็นรูปหน้างานตลอด สบายใจมากครับ',
  ]);
}

async function inRework(crew: Crew, { reworking, admin }: People): Promise<void> {
  const house = {
    name: 'บ้านคุณวิชัย',
    plotLabel: 'แปลง B7 ลำลูกกา ปทุมธานี',
    houseModel: 'กาสะลอง',
    contractTotal: '2750000.00',
  };
  const site = await new Site(crew, {
    ...house,
    owners: [reworking],
    daysAgo: 3 * STAGE_DAYS + 2,
    roof: '#2F6B5A',
  }).sign();
  await site.complete(2);
  await site.work(3);
  await site.reject(3, [
    { text: 'ผิวคอนกรีตโคนเสาเป็นโพรง มองเห็นเหล็ก', place: 'เสามุมโรงรถ' },
    { text: 'มีรอยร้าวที่ท้องคาน ยาวประมาณ 40 ซม.', place: 'คานเหนือห้องครัว' },
  ]);
  await survey(admin, 'after_stage', site, [reworking, 2, 4, 'อยากให้ตรวจงานปูนให้ละเอียดก่อนแจ้งตรวจรับ']);
}

async function justBegun(crew: Crew, { starting }: People): Promise<void> {
  const house = {
    name: 'บ้านคุณอรุณี',
    plotLabel: 'แปลง D1 บางพลี สมุทรปราการ',
    houseModel: 'ลีลาวดี',
    contractTotal: '5600000.00',
  };
  const site = await new Site(crew, { ...house, owners: [starting], daysAgo: STAGE_DAYS + 11, roof: '#7C4A2D' }).sign();
  await site.complete(1);
  await site.work(2, 3);
}

async function awaitingInspection(crew: Crew, { owner, partner, foreman, admin }: People): Promise<void> {
  const house = {
    name: 'บ้านคุณมาลี',
    plotLabel: 'แปลง A12 บางใหญ่ นนทบุรี',
    houseModel: 'ชัยพฤกษ์',
    contractTotal: '4850000.00',
  };
  const site = await new Site(crew, {
    ...house,
    owners: [owner, partner],
    daysAgo: 5 * STAGE_DAYS - 2,
    roof: '#B5482F',
  }).sign();
  await site.complete(4);
  await site.work(5);
  await site.reject(5, [{ text: 'มีรอยร้าวตรงรอยต่อเสากับผนัง', place: 'ห้องนอนใหญ่ชั้นบน' }]);
  const question = {
    category: 'question',
    title: 'ขอเพิ่มปลั๊กไฟในครัวได้ไหม',
    description: 'อยากได้เพิ่มอีก 2 จุดเหนือเคาน์เตอร์ค่ะ',
  };
  const { id } = await owner.post<Issue>(`/projects/${site.id}/issues`, question);
  await site.offer(5, 21);
  await foreman.post(`/issues/${id}/status`, { status: 'acknowledged' });
  await foreman.post(`/issues/${id}/messages`, { text: 'เพิ่มได้ครับ ยังไม่ได้ฉาบปูน วันนัดตรวจงานช่วยชี้ตำแหน่งให้ด้วยนะครับ' });
  await survey(admin, 'after_stage', site);
  const visit = await propose(foreman, site, 2, {
    type: 'inspection',
    place: 'หน้างาน แปลง A12',
    note: 'กรุณาสวมรองเท้าหุ้มส้น',
  });
  await owner.post(`/appointments/${visit.id}/status`, { status: 'confirmed' });
  await propose(foreman, site, 9, { type: 'material_selection', place: 'โชว์รูมกระเบื้อง ถนนราชพฤกษ์' });
}

/** Fills an empty server with a builder and four houses. */
export async function seedDemo(server: DevServer): Promise<People> {
  const admin = await firstAdmin(server, logins.admin);
  const enrolled = Object.entries(logins).map(async ([login, details]) => [
    login,
    login === 'admin' ? admin : await enrol(admin, details),
  ]);
  const people: People = Object.fromEntries(await Promise.all(enrolled));
  for (const build of [handedOver, inRework, justBegun, awaitingInspection]) await build({ server, ...people }, people);
  server.clock.offsetMs = 0;
  await server.service.db.run(`update notifications set read = true where created_at < now() - interval '5 days'`);
  server.sent.mail.length = 0;
  return people;
}
