import type { OpenedApp } from '../../browser/openApp';
import { reopenWithoutJournal } from '../reopenWithoutJournal';
import type { Scene } from '../Scene';

const JOURNAL_CSV = `My stamp books

Place,Date,Prefecture,Note,Private
Ryozenji,2024/5/3,Tokushima,First temple,
極楽寺,2024/5/3,徳島県,,
Hasedera,2023/11/20,,Hydrangeas,
国分寺,令和6年5月9日,,,
Hasedera,2022/6/12,,,
Grandmother's shrine,2021/1/1,,,
伏見稲荷大社,03/05/2019,京都府,千本鳥居,
Himeji Castle,2 April 2022,,Cherry blossom,
Itsukushima Shrine,2020/8/8,Hiroshima,High tide at four,
姫路城,2022/4/2,,Second stamp,
Kinkaku-ji,spring 2018,,,
Senso-ji,2099/1/1,,,
清水寺,2018/4/1,京都府,,yes
`;

async function pickCsv(app: OpenedApp, text: string) {
  await app.navigate('Import');
  const file = { name: 'goshuin.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
  await app.pickFiles(app.t('importing.intro.choose'), file);
}

async function openGroup(app: OpenedApp, group: 'undecided' | 'ready' | 'invalid' | 'heldBack') {
  await pickCsv(app, JOURNAL_CSV);
  await app.press(new RegExp(`^${app.t(`importing.group.${group}`)} \\d`));
}

export const scenes: Scene[] = [
  { name: 'intro', user: 'empty', run: (app) => app.navigate('Import') },
  { name: 'refused', user: 'empty', run: (app) => pickCsv(app, 'Ryozenji,2024/5/3') },
  {
    name: 'error',
    user: 'free',
    run: async (app) => {
      await reopenWithoutJournal(app, 'fail');
      await app.navigate('Import');
    },
  },
  {
    name: 'loading',
    user: 'free',
    showsLoading: true,
    run: (app) => reopenWithoutJournal(app, 'hang').then(() => app.navigate('Import')),
  },
  { name: 'offline', user: 'empty', run: (app) => app.setOffline(true).then(() => openGroup(app, 'ready')) },
  { name: 'review', user: 'empty', run: (app) => openGroup(app, 'undecided') },
  {
    name: 'review-rows',
    user: 'empty',
    run: async (app) => {
      await openGroup(app, 'undecided');
      await app.scrollDown(650);
    },
  },
  { name: 'review-matched', user: 'empty', run: (app) => openGroup(app, 'ready') },
  { name: 'review-invalid', user: 'empty', run: (app) => openGroup(app, 'invalid') },
  { name: 'review-held-back', user: 'empty', run: (app) => openGroup(app, 'heldBack') },
  {
    name: 'candidates',
    user: 'empty',
    run: async (app) => {
      await openGroup(app, 'undecided');
      await app.press('Hydrangeas');
    },
  },
  {
    name: 'summary',
    user: 'empty',
    run: async (app) => {
      await openGroup(app, 'ready');
      await app.setOffline(true);
      await app.press(app.t('importing.save', { count: 5 }));
      await app.waitFor(app.t('common.done'));
    },
  },
];
