import { readFile } from 'node:fs/promises';
import { test as base, expect } from '@playwright/test';
import { asFile, launchOptions, openApp } from '../support/browser';
import { startCompany } from '../support/company';
import { jpeg } from '../support/samples';

export const test = base.extend({
  launchOptions: [launchOptions(), { scope: 'worker' }],

  company: [
    async ({}, provide) => {
      const company = await startCompany();
      await provide(company);
      await company.stop();
    },
    { scope: 'worker' },
  ],

  house: async ({ company }, provide) => provide(await company.house()),

  /** Opens the app on a new device. The test fails if any device logs an error. */
  async open({ browser, company }, provide) {
    const apps = [];
    await provide(async (person, { url = company.url, ...device } = {}) => {
      const app = await openApp(browser, url, device);
      app.page.setDefaultTimeout(45_000);
      apps.push(app);
      return person ? app.signIn(person) : app;
    });
    await Promise.all(apps.map((app) => app.close()));
    expect(apps.flatMap((app) => app.errors)).toEqual([]);
  },
});

export const photoFiles = async (count, width, height) =>
  Array(count).fill(asFile('site.jpg', await jpeg(width, height)));

/** The file that a tap hands to the viewer or the share sheet. */
export async function opened(app, button) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap(button)]);
  return readFile(await download.path());
}
