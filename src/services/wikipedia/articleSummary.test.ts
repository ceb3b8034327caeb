import { startWikipediaMock } from '../../../tests/support/wikipediaMock';
import { fetchArticleSummary } from './articleSummary';

async function fetchFromMock(wikiTitle: string, options?: Parameters<typeof startWikipediaMock>[0]) {
  const mock = await startWikipediaMock(options);
  const summary = fetchArticleSummary(
    { wikipediaOrigin: mock.origin, supportEmail: 'support@example.com' },
    wikiTitle,
  );
  return { mock, summary };
}

it('returns the title, extract and link of an article', async () => {
  const { summary } = await fetchFromMock('善通寺');

  expect(await summary).toEqual({
    title: '善通寺',
    extract: expect.stringContaining('香川県善通寺市'),
    url: `https://ja.m.wikipedia.org/wiki/${encodeURIComponent('善通寺')}`,
  });
});

it('returns null for a title that has no article', async () => {
  const { summary } = await fetchFromMock('存在しない寺');

  expect(await summary).toBeNull();
});

it('known fault 19: names the app and a contact in the User-Agent', async () => {
  const { mock, summary } = await fetchFromMock('善通寺');
  await summary;

  expect(mock.requests[0]?.userAgent).toBe('Meguricho/1.0 (support@example.com)');
});

it('known fault 19: rejects on a server failure instead of reporting no article', async () => {
  const { summary } = await fetchFromMock('善通寺', { isFailing: true });

  await expect(summary).rejects.toThrow('status 503');
});

it('known fault 20: encodes a title with a space and parentheses', async () => {
  const { summary } = await fetchFromMock('大日寺 (徳島県板野町)');

  expect(await summary).toMatchObject({ title: '大日寺 (徳島県板野町)' });
});

it('keeps a slash, question mark or hash inside the title segment', async () => {
  const { mock, summary } = await fetchFromMock('a/b?c#d');
  await summary;

  expect(mock.requests[0]?.path).toBe('/api/rest_v1/page/summary/a%2Fb%3Fc%23d');
});

it('known fault 20: follows a redirect', async () => {
  const { summary } = await fetchFromMock('総本山善通寺');

  expect(await summary).toMatchObject({ title: '善通寺' });
});

it('known fault 20: treats a disambiguation page as no article', async () => {
  const { summary } = await fetchFromMock('大日寺');

  expect(await summary).toBeNull();
});
