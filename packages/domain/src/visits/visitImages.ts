import type { VisitImage, VisitContent } from './visit';

type ImageLists = Pick<VisitContent, 'photos' | 'goshuin'>;

export function listImages({ photos, goshuin }: ImageLists): VisitImage[] {
  return [...goshuin, ...photos];
}

export function countImages(visits: readonly ImageLists[], listName: keyof ImageLists): number {
  return visits.reduce((count, visit) => count + visit[listName].length, 0);
}
