import type { OpenedApp } from '../../browser/openApp';
import { createJournalScenes } from '../journalScenes';
import type { Scene } from '../Scene';

const openBadges = (app: OpenedApp) => app.navigate('Badges');

async function openGroup(app: OpenedApp, group: 'routes' | 'milestones'): Promise<void> {
  await openBadges(app);
  await app.press(app.t(`badges.group.${group}`));
}

async function openBadge(app: OpenedApp, group: 'routes' | 'milestones', name: string): Promise<void> {
  await openGroup(app, group);
  await app.press(name);
}

export const scenes: Scene[] = [
  ...createJournalScenes('prefectures', openBadges),
  { name: 'none-earned', user: 'empty', run: openBadges },
  { name: 'routes', user: 'premium', run: (app) => openGroup(app, 'routes') },
  { name: 'routes-free', user: 'free', run: (app) => openGroup(app, 'routes') },
  { name: 'milestones', user: 'premium', run: (app) => openGroup(app, 'milestones') },
  {
    name: 'detail-earned',
    user: 'premium',
    run: (app) => openBadge(app, 'milestones', app.t('common.badge.count', { count: 50 })),
  },
  {
    name: 'detail-locked',
    user: 'premium',
    run: (app) => openBadge(app, 'milestones', app.t('common.badge.allPrefectures')),
  },
  {
    name: 'detail-needs-premium',
    user: 'free',
    run: (app) => openBadge(app, 'routes', app.t('badges.needsPremium')),
  },
];
