import type { OpenedApp } from '../browser/openApp';
import { getSpot } from '../support/catalogSpots';

/** Offline, so that a saved visit never reaches a shared demo account. */
export async function openForm(app: OpenedApp, spotKey: string) {
  await app.setOffline(true);
  await app.navigate('Record', { spotId: getSpot(spotKey).id });
  await app.waitFor(app.t('record.save'));
}

export async function saveVisit(app: OpenedApp) {
  await app.press(app.t('record.save'));
  await app.waitFor(app.t('record.result.recordAnother'));
}
