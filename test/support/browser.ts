import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { PASSWORD } from '@/dev/server/caller';
import { translators } from '@/locales';
import { openLink } from './link';

function findChromium() {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const candidates = process.env.PATH.split(delimiter).flatMap((folder) => names.map((name) => join(folder, name)));
  const found = process.env.SAOEK_CHROMIUM || candidates.find(existsSync);
  if (!found) throw new Error('Chromium is not on the PATH. Set SAOEK_CHROMIUM to its executable.');
  return found;
}

export const launchOptions = () => ({ executablePath: findChromium() });

export const sizes = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};

/** The web build on a device of its own: its own storage, origin and link to the server. */
export async function openApp(browser, serverUrl, { locale = 'en', ...options } = {}) {
  const link = await openLink(serverUrl);
  const context = await browser.newContext({
    baseURL: link.url,
    locale,
    timezoneId: 'Asia/Bangkok',
    viewport: sizes.phone,
    ...options,
  });
  const page = await context.newPage();
  const t = translators[locale];

  // Chromium itself logs each request that fails or is refused, which is not the app's error.
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (line) => {
    if (line.type() === 'error' && !line.text().startsWith('Failed to load resource')) errors.push(line.text());
  });

  const role = (kind) => (name) => page.getByRole(kind, { name, exact: true });
  const app = {
    page,
    link,
    errors,
    t,
    text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    button: role('button'),
    field: role('textbox'),
    radio: role('radio'),
    checkbox: role('checkbox'),
    toggle: role('switch'),
    tab: (name) => page.getByRole('tab', { name }).click(),
    tap: (name) => app.button(name).first().click(),
    /** Taps a button on the open sheet. */
    choose: (name) => page.getByRole('dialog').getByRole('button', { name, exact: true }).click(),
    async confirm(name) {
      await app.tap(name);
      await app.choose(name);
    },
    async attach(button, files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap(button)]);
      await chooser.setFiles(files);
    },
    async pickDate(label, value) {
      await app.tap(new RegExp(`^${label}:`));
      await page.getByRole('dialog').locator('input').fill(value);
      await app.choose(t('common.done'));
    },
    async submitSignIn(accountId, password = PASSWORD) {
      await app.field(t('auth.accountId')).fill(accountId);
      await app.field(t('auth.password')).fill(password);
      await app.tap(t('auth.signIn'));
    },
    async signIn({ user }) {
      await page.goto('/');
      const synced = page.waitForRequest(/\/sync\?.*wait=true/);
      await app.submitSignIn(user.email);
      await synced;
      return app;
    },
    goOffline: () => link.cut(),
    async goOnline() {
      await context.setOffline(true);
      link.restore();
      await context.setOffline(false);
    },
    close: () => context.close().then(link.close),
  };
  return app;
}

export const asFile = (name, buffer, mimeType = 'image/jpeg') => ({ name, buffer, mimeType });

/** Waits until the app has drawn something and the page has stood still for a moment. */
export async function settled(page) {
  await page.locator('[role="heading"], [role="button"]').filter({ visible: true }).first().waitFor();
  for (let before, tries = 0; tries < 10; tries++) {
    const now = await page.evaluate(() => document.body.innerHTML);
    if (now === before) return;
    before = now;
    await page.waitForTimeout(300);
  }
}
