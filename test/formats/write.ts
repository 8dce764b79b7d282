import { execFileSync } from 'node:child_process';
import { cp, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { phoneOf } from '../device/support/phone';
import { jobsDone } from '../server/replies';
import { startCompany } from '../support/company';
import { queueAsCustomer, queueAsStaff } from './outboxes';
import { everyPath, read, rowCounts } from './records';
import { furnish } from './scene';
import { phoneContents, versions } from './versions';

/** Plain statements, without comments or psql's commands, so that any client can run them. */
function dump({ DATABASE_URL }) {
  const options = ['--no-owner', '--no-privileges', '--no-comments', '--inserts'];
  return execFileSync('pg_dump', [...options, DATABASE_URL], { encoding: 'utf8' }).replace(/^(--.*|\\.*|)\n/gm, '');
}

// The phones live only inside a test, so this script is one. It has a config of its own, and `npm test` leaves it out.
test('write the next version of the stored formats', async () => {
  const company = await startCompany();
  onTestFinished(company.stop);
  const scene = await furnish(company);
  const { admin, customer, staff } = scene.house;
  const phones = { staff: await phoneOf(staff), customer: await phoneOf(customer) };
  await queueAsStaff(phones.staff, scene);
  await queueAsCustomer(phones.customer, scene);
  await jobsDone(company);
  for (const [table, rows] of Object.entries(await rowCounts(company.db))) expect(rows, table).toBeGreaterThan(0);

  const folder = join(__dirname, `v${versions.length + 1}`);
  const save = (name, value) => writeFile(join(folder, name), `${JSON.stringify(value, null, 1)}\n`);
  await mkdir(folder);
  await writeFile(join(folder, 'database.sql'), dump(company.settings));
  await cp(company.settings.MEDIA_DIR, join(folder, 'media'), { recursive: true });
  await save('answers.json', {
    [admin.user.email]: await read(admin, await everyPath(admin)),
    [customer.user.email]: await read(customer, ['/me', '/notifications', '/projects', '/surveys']),
    [staff.user.email]: await read(staff, ['/me', '/notifications', '/projects']),
  });
  for (const [role, phone] of Object.entries(phones)) {
    await save(`${role}.json`, { keychain: [...phone.secrets.values], contents: await phoneContents(phone) });
    phone.run.kill();
    await cp(phone.appFolder, join(folder, role), { recursive: true });
  }
});
