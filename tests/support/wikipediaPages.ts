/** Returns a response body as https://www.mediawiki.org/wiki/Specs/Summary/1.3.0 describes it. */
function buildSummary(title: string, type: 'standard' | 'disambiguation', extract: string) {
  const slug = encodeURIComponent(title.replaceAll(' ', '_'));
  return {
    type,
    title,
    extract,
    lang: 'ja',
    content_urls: {
      desktop: { page: `https://ja.wikipedia.org/wiki/${slug}` },
      mobile: { page: `https://ja.m.wikipedia.org/wiki/${slug}` },
    },
  };
}

/** By canonical title. The extracts are written for the tests. */
export const WIKIPEDIA_PAGES: Record<string, ReturnType<typeof buildSummary>> = {
  善通寺: buildSummary(
    '善通寺',
    'standard',
    '善通寺は香川県善通寺市にある真言宗の寺院で、四国八十八箇所の第七十五番札所にあたる。弘法大師空海が生まれた地と伝わり、境内は金堂と五重塔の建つ東院と、御影堂を中心とする西院に分かれる。',
  ),
  '大日寺_(徳島県板野町)': buildSummary(
    '大日寺 (徳島県板野町)',
    'standard',
    '大日寺は徳島県板野町にある寺院。',
  ),
  大日寺: buildSummary('大日寺', 'disambiguation', '大日寺は日本各地にある寺院の名称。'),
};
