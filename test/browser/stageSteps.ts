export async function markReady(app) {
  const items = app.page.getByRole('checkbox');
  await items.first().waitFor();
  for (const item of await items.all()) await item.click();
  await app.confirm('Mark ready for inspection');
}

export async function accept(app) {
  await app.tap('Accept');
  await app.tap('Confirm acceptance');
}

export async function report(app, text) {
  await app.tap('Report defects');
  await app.field('What is wrong?').fill(text);
  await app.tap('Send report');
}

export async function resolve(app, title) {
  await app.tap(title);
  await app.tap('Mark resolved');
  await app.field('What was done?').fill('Made good');
  await app.tap('Mark resolved');
  await app.text('Status timeline').waitFor();
  await app.tap('Back');
}
