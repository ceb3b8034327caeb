import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Locator, Page, Route } from 'playwright-core';

import { DEMO_IMAGE_DIRECTORY } from '../../dev/demo/images/generateDemoImages';
import type { FakeSettings } from '../../dev/fakes/fakeSettings';
import { createI18n, type Language } from '../../src/i18n/createI18n';
import type { RootStackParamList } from '../../src/navigation/routeParams';
import { TARGET_SUITE } from '../support/targetSuite';

declare global {
  /** Defined in pageTools.js. */
  var pageTools: {
    navigate: (screenName: string, params: unknown, options?: { pop: boolean }) => void;
    scaleFonts: (systemScale: number) => void;
    isSettled: (quietPeriodMs: number) => boolean;
    isBusy: () => boolean;
  };
}

const QUIET_PERIOD_MS = 400;

export type AppDriver = ReturnType<typeof createAppDriver>;

function listDemoImagePaths(): string[] {
  return readdirSync(DEMO_IMAGE_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.full.jpg'))
    .map((fileName) => path.join(DEMO_IMAGE_DIRECTORY, fileName));
}

export function createAppDriver(page: Page, language: Language) {
  /** Matches a visible text or accessibility label. The last match is on the topmost screen or sheet. */
  function find(name: string | RegExp): Locator {
    return page
      .getByLabel(name, { exact: true })
      .or(page.getByText(name, { exact: true }))
      .filter({ visible: true })
      .last();
  }

  async function routeFirestore(handler: (route: Route) => unknown): Promise<void> {
    await page.route((url) => url.port === String(TARGET_SUITE.ports.firestore), handler);
  }

  return {
    page,
    language,
    t: createI18n(language).t,
    find,
    press: (name: string | RegExp) => find(name).click(),
    waitFor: (name: string | RegExp) => find(name).waitFor(),
    fill: (label: string | RegExp, text: string) =>
      page
        .getByRole('textbox', { name: label })
        .or(page.getByRole('searchbox', { name: label }))
        .last()
        .fill(text),

    /** Opens a screen of the signed-in app without walking to it. */
    navigate<Name extends keyof RootStackParamList>(
      screenName: Name,
      screenParams?: RootStackParamList[Name],
      navigateOptions?: { pop: boolean },
    ) {
      const target = {
        name: screenName as string,
        params: screenParams as unknown,
        options: navigateOptions,
      };
      return page.evaluate(
        ({ name, params, options }) => globalThis.pageTools.navigate(name, params, options),
        target,
      );
    },

    async scrollDown(distance: number): Promise<void> {
      const { width = 0, height = 0 } = page.viewportSize() ?? {};
      await page.mouse.move(width / 2, height / 2);
      await page.mouse.wheel(0, distance);
    },

    /** Presses `name`, which must open the photo library, and picks the files or that many demo images. */
    async pickFiles(
      name: string | RegExp,
      files: number | Parameters<Locator['setInputFiles']>[0],
    ): Promise<void> {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), find(name).click()]);
      await chooser.setFiles(typeof files === 'number' ? listDemoImagePaths().slice(0, files) : files);
    },

    async setOffline(isOffline: boolean): Promise<void> {
      await page.context().setOffline(isOffline);
      await page.waitForFunction((isOnline) => navigator.onLine === isOnline, !isOffline);
      // NetInfo listens for this event, which the headless shell does not emit.
      await page.evaluate("navigator.connection.dispatchEvent(new Event('change'))");
    },

    failFirestore: () => routeFirestore((route) => route.abort()),
    hangFirestore: () => routeFirestore(() => {}),
    setFakes: (changes: Partial<FakeSettings>) =>
      page.evaluate((fakes) => globalThis.devEnvironment.fakeSettings.setState(fakes), changes),

    /** Waits until no skeleton or spinner is visible. */
    async waitUntilLoaded(): Promise<void> {
      await page.waitForFunction(
        (quietPeriodMs) => !globalThis.pageTools.isBusy() && globalThis.pageTools.isSettled(quietPeriodMs),
        QUIET_PERIOD_MS,
        { polling: 100 },
      );
    },

    async waitUntilSettled(): Promise<void> {
      await page.waitForTimeout(QUIET_PERIOD_MS / 2);
      await page.waitForFunction(
        (quietPeriodMs) => globalThis.pageTools.isSettled(quietPeriodMs),
        QUIET_PERIOD_MS,
        {
          polling: 100,
        },
      );
    },
  };
}
