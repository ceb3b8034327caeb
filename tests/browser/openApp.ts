import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type { Browser, Page } from 'playwright-core';

import { DEMO_LOGINS, DEMO_PASSWORD } from '../../dev/demo/demoLogins';
import { LOOPBACK_HOST, METRO_PORT, WEB_EXPORT_PORT } from '../../dev/emulators/emulatorSuites';
import type { AutomationOptions } from '../../dev/entry/automation';
import type { FakeSettings } from '../../dev/fakes/fakeSettings';
import type { Language } from '../../src/i18n/createI18n';
import { TARGET_SUITE, USES_DEV_STACK } from '../support/targetSuite';
import { type AppDriver, createAppDriver } from './appDriver';

const DEFAULT_APP_URL = USES_DEV_STACK
  ? `http://localhost:${METRO_PORT}`
  : `http://${LOOPBACK_HOST}:${WEB_EXPORT_PORT}`;
const APP_URL = process.env.APP_URL ?? DEFAULT_APP_URL;
const ACTION_TIMEOUT_MS = 30_000;
/** Covers Metro's first bundle. */
const LOAD_TIMEOUT_MS = 180_000;
const MAX_ERROR_LENGTH = 600;

export const PHONE_SCREENS = {
  390: { height: 844, insets: { top: 47, bottom: 34 } },
  320: { height: 568, insets: { top: 20, bottom: 0 } },
};

export type PhoneWidth = keyof typeof PHONE_SCREENS;
export type DemoLoginName = keyof typeof DEMO_LOGINS;

export interface Login {
  email: string;
  password: string;
}

export interface OpenAppOptions {
  language?: Language;
  fontScale?: number;
  pixelRatio?: number;
  fakes?: Partial<FakeSettings>;
}

export interface OpenedApp extends AppDriver {
  pageErrors: Error[];
  setPhoneWidth: (width: PhoneWidth) => Promise<void>;
  /** Signs in without the form, and does not wait for the next screen. */
  signIn: (user: DemoLoginName | Login) => Promise<void>;
}

async function loadApp(page: Page): Promise<void> {
  const [bundle] = await Promise.all([
    page.waitForResponse((response) => response.request().resourceType() === 'script', {
      timeout: LOAD_TIMEOUT_MS,
    }),
    page.goto(APP_URL, { timeout: LOAD_TIMEOUT_MS }),
  ]);
  if (!bundle.ok()) {
    const details = await (await fetch(bundle.url())).text();
    throw new Error(`The app did not bundle: ${details.slice(0, MAX_ERROR_LENGTH)}`);
  }
  await page.waitForFunction(() => globalThis.devEnvironment !== undefined);
}

/** Opens the dev entry, signed out, in a browser context of its own. */
export async function openApp(
  browser: Browser,
  { language = 'en', fontScale = 1, pixelRatio = 2, fakes }: OpenAppOptions = {},
): Promise<OpenedApp> {
  const page = await browser.newPage({
    deviceScaleFactor: pixelRatio,
    locale: language === 'ja' ? 'ja-JP' : 'en-GB',
    timezoneId: 'Asia/Tokyo',
    reducedMotion: 'reduce',
    // Metro takes longer to compress the bundle than loopback takes to send it.
    extraHTTPHeaders: { 'accept-encoding': 'identity' },
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));

  const devTools = await page.context().newCDPSession(page);
  async function setPhoneWidth(width: PhoneWidth): Promise<void> {
    const { height, insets } = PHONE_SCREENS[width];
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
  }
  await setPhoneWidth(390);
  // Android's serif is wider than the browser's default, so it shows where a heading would be clipped.
  const serif = language === 'ja' ? 'Noto Serif CJK JP' : 'Noto Serif';
  await devTools.send('Page.setFontFamilies', { fontFamilies: { serif } });
  // An unconnected socket keeps Fast Refresh from changing the page when a file is saved.
  await page.routeWebSocket(/\/(hot|message)\b/, () => {});
  const automationOptions: AutomationOptions = {
    suiteName: TARGET_SUITE.name,
    deviceId: randomUUID(),
    fontScale,
    fakes,
  };
  await page.addInitScript(`globalThis.automationOptions = ${JSON.stringify(automationOptions)};`);
  await page.addInitScript({ path: path.join(__dirname, 'pageTools.js') });

  await loadApp(page).catch(async (error: unknown) => {
    await page.close();
    throw pageErrors[0] ?? error;
  });

  return {
    ...createAppDriver(page, language),
    pageErrors,
    setPhoneWidth,
    signIn: (user) =>
      page.evaluate(
        (login) => globalThis.devEnvironment.signIn(login.email, login.password),
        typeof user === 'string' ? { email: DEMO_LOGINS[user].email, password: DEMO_PASSWORD } : user,
      ),
  };
}
