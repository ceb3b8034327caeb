import { z } from 'zod';

import type { AppServices } from '../AppServices';
import { runWithTimeout } from '../runWithTimeout';

export const articleSummarySchema = z.object({ title: z.string(), extract: z.string(), url: z.httpUrl() });
export type ArticleSummary = z.infer<typeof articleSummarySchema>;

const responseSchema = z.object({
  type: z.string(),
  title: z.string(),
  extract: z.string(),
  content_urls: z.object({ mobile: z.object({ page: z.httpUrl() }) }),
});

/** Resolves to null when there is no article or it is a disambiguation page. Rejects on any other failure. */
export async function fetchArticleSummary(
  { wikipediaOrigin, supportEmail }: Pick<AppServices, 'wikipediaOrigin' | 'supportEmail'>,
  wikiTitle: string,
): Promise<ArticleSummary | null> {
  const url = `${wikipediaOrigin}/api/rest_v1/page/summary/${encodeURIComponent(wikiTitle.replaceAll(' ', '_'))}`;
  // Wikimedia answers 403 to a User-Agent that does not name the client and a contact.
  const response = await runWithTimeout(
    fetch(url, { headers: { 'User-Agent': `Meguricho/1.0 (${supportEmail})` } }),
  );
  if (response.status === 404) return null;
  if (!response.ok)
    throw new Error(`Summary of wikiTitle "${wikiTitle}" failed with status ${response.status}`);

  const { type, title, extract, content_urls } = responseSchema.parse(await runWithTimeout(response.json()));
  if (type !== 'standard' || extract.trim() === '') return null;
  return { title, extract: extract.trim(), url: content_urls.mobile.page };
}
