import { enrol } from '@/dev/server/caller';
import { openApp } from '@/test/support/browser';
import { newStorage, officeOf } from '@/test/support/company';
import { House } from '@/test/support/house';
import { seedDemo } from '../demo/seed';
import { startDevServer } from '../server/devServer';

/** The message of an error that a tour causes. */
export const ON_PURPOSE = 'No space left on device';

const LONG = 'ผู้ใหญ่บ้านแจ้งว่าที่ปั๊มน้ำด้านหลังห้องน้ำชั้นล่างมีน้ำซึมทั้งสี่มุม';

async function lengthen({ admin, owner, foreman }, house) {
  await admin.ok('PATCH', house.path, {
    name: 'บ้านพักอาศัยสองชั้นของครอบครัวศรีสุวรรณวัฒนากุล ณ อยุธยา พร้อมเรือนรับรองที่ริมน้ำ',
    plotLabel: 'โฉนดเลขที่ 123456 หมู่ที่ 12 ซอยวัดพิกุลเงิน ตำบลบางม่วง อำเภอบางใหญ่ นนทบุรี',
  });
  await owner.ok('PATCH', '/me', { displayName: 'ผู้ช่วยศาสตราจารย์ ดร.มาลีวัลย์ ศรีสุวรรณวัฒนากุล ณ อยุธยา' });
  await foreman.ok('PATCH', '/me', { displayName: 'ว่าที่ร้อยตรีสมชาย ใจมั่นคงเจริญรุ่งเรืองกิจไพศาล' });
  const stages = await house.list('stages');
  Object.assign(stages[4], { title: 'งานก่อผนัง ติดตั้งวงกบ เดินท่อที่ปั๊มน้ำ และงานระบบไฟฟ้าทั้งสองชั้น', amount: '12485000.50' });
  await admin.ok('PUT', `${house.path}/stages`, { stages });
  await house.update({ text: `${LONG} `.repeat(8) });
  await house.issue({ title: LONG, description: LONG.repeat(4), category: 'suggestion' });
  await house.document({ type: 'contract', name: `บันทึกแนบท้ายสัญญา ${LONG}` });
}

/** The demo company on a server of its own, with everyone reading one language, and a house with nothing in it. */
export async function setStage(browser, { long, ...device }) {
  const storage = await newStorage();
  const server = await startDevServer(storage.settings);
  const people = await seedDemo(server);
  const { admin, owner, foreman } = people;
  const { locale } = device;
  for (const person of Object.values(people)) await person.ok('PATCH', '/me', { locale });
  const houseOf = async (customer) =>
    new House({ project: (await customer.list('/projects'))[0], admin, customer, staff: foreman });
  const house = await houseOf(owner);
  if (long) await lengthen(people, house);

  const apps = [];
  return {
    ...people,
    house,
    houseOf,
    errors: () => apps.flatMap((app) => app.errors).filter((error) => !error.includes(ON_PURPOSE)),
    async bareHouse() {
      const customer = await enrol(admin, {
        role: 'customer',
        displayName: 'สุดา',
        email: `bare${apps.length}@example.com`,
        locale,
      });
      return officeOf(admin).house({ name: 'บ้านคุณสุดา' }, { customer, staff: foreman });
    },
    async open(person) {
      await apps.at(-1)?.close();
      apps.push(await openApp(browser, server.url, device));
      return person ? apps.at(-1).signIn(person) : apps.at(-1);
    },
    async close() {
      await apps.at(-1)?.close();
      await server.stop().then(storage.remove);
    },
  };
}
