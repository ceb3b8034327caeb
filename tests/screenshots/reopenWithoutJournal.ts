import type { OpenedApp } from '../browser/openApp';

/**
 * Restarts the app as a phone that has the account but none of its visits, and cannot download them.
 * Screens that show the journal are then in their loading state ('hang') or their error state ('fail').
 */
export async function reopenWithoutJournal(app: OpenedApp, fault: 'hang' | 'fail'): Promise<void> {
  await (fault === 'hang' ? app.hangFirestore() : app.failFirestore());
  await app.page.evaluate(async () => {
    const { keyValueStore } = globalThis.devEnvironment.services;
    const keys = await keyValueStore.getAllKeys();
    await keyValueStore.multiRemove(keys.filter((key) => /\/(visits|documents|cursors)\//.test(key)));
  });
  await app.page.reload();
  await app.waitFor(app.t('common.tabs.record'));
}
