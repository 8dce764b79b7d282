// npm run screenshots [-- SET [TOUR]]: photographs every screen into screenshots/, with contact sheets.
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { launchOptions, settled, sizes } from '@/test/support/browser';
import { main } from '../main';
import { setStage } from './stage';
import { tours } from './tours';

const sets = {
  thai: { locale: 'th', viewport: sizes.small, long: true },
  english: { locale: 'en', viewport: sizes.phone },
  tablet: { locale: 'th', viewport: sizes.tablet },
  'dark-large-text': { locale: 'en', viewport: sizes.phone, colorScheme: 'dark', textScale: 1.5 },
};

const SHEET = { width: 2400, height: 1750, gap: 10 };
const MOST_PARTS = 3;

/** As a phone's text-size setting does: words grow, and icons and boxes do not. */
function enlargeText(scale) {
  for (const element of document.querySelectorAll('[dir="auto"]:not([data-large])')) {
    const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
    if (!fontFamily.includes('Plex') || element.closest('[role="tablist"] [aria-label], [aria-hidden]')) continue;
    element.dataset.large = '';
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

function scrollDown() {
  const scrolls = [...document.querySelectorAll('div')].filter(
    (each) =>
      each.checkVisibility({ visibilityProperty: true }) &&
      each.scrollHeight > each.clientHeight + each.scrollTop + 80 &&
      getComputedStyle(each).overflowY === 'auto',
  );
  const [widest] = scrolls.sort((a, b) => b.clientWidth - a.clientWidth);
  if (!widest || document.querySelector('[role="dialog"]')) return false;
  widest.scrollTop += widest.clientHeight - 20;
  return true;
}

async function contactSheets(shots, { width, height }, prefix) {
  const [columns, rows] = [
    Math.floor(SHEET.width / (width + SHEET.gap)),
    Math.round(SHEET.height / (height + SHEET.gap)),
  ];
  for (let first = 0; first < shots.length; first += columns * rows) {
    const placed = shots.slice(first, first + columns * rows).map((input, index) => ({
      input,
      left: (index % columns) * (width + SHEET.gap),
      top: Math.floor(index / columns) * (height + SHEET.gap),
    }));
    const create = {
      width: columns * (width + SHEET.gap),
      height: placed.at(-1).top + height,
      channels: 3,
      background: 'gray',
    };
    await sharp({ create })
      .composite(placed)
      .toFile(`${prefix}-${first / (columns * rows) + 1}.png`);
  }
}

async function photograph(browser, set, { textScale, ...device }, onlyTour) {
  const folder = join(__dirname, '../../screenshots', set);
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });
  const shots = [];
  async function see({ page }, name) {
    for (let part = 1; part === 1 || (part <= MOST_PARTS && (await page.evaluate(scrollDown))); part++) {
      await settled(page);
      if (textScale) await page.evaluate(enlargeText, textScale).then(() => settled(page));
      shots.push(await page.screenshot());
      await writeFile(join(folder, `${name}${part > 1 ? `-${part}` : ''}.png`), shots.at(-1));
    }
  }
  const stage = await setStage(browser, device);
  try {
    for (const [name, tour] of Object.entries(tours)) if (!onlyTour || onlyTour === name) await tour(stage, see);
  } finally {
    await contactSheets(shots, device.viewport, join(folder, 'sheet'));
    console.log(`${shots.length} pictures in screenshots/${set}`, ...new Set(stage.errors()));
    await stage.close();
  }
}

main(async () => {
  const [onlySet, onlyTour] = process.argv.slice(2);
  const browser = await chromium.launch(launchOptions());
  const chosen = Object.entries(sets).filter(([set]) => !onlySet || set === onlySet);
  const outcomes = await Promise.allSettled(chosen.map(([set, device]) => photograph(browser, set, device, onlyTour)));
  await browser.close();
  const failure = outcomes.find(({ reason }) => reason);
  if (failure) throw failure.reason;
});
