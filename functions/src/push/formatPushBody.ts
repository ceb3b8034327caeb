import type { ActivityKind } from '@meguricho/domain/community/activity';

export const PUSH_LANGUAGES = ['en', 'ja'] as const;
type PushLanguage = (typeof PUSH_LANGUAGES)[number];

interface PushNames {
  actorName: string | null;
  spotName: string | null;
}

const PUSH_BODIES: Record<PushLanguage, Record<ActivityKind, (names: PushNames) => string>> = {
  en: {
    like: ({ actorName }) => `${actorName} liked your visit.`,
    follow: ({ actorName }) => `${actorName} started following you.`,
    spotRequestApproved: ({ spotName }) => `${spotName} has been added. You can now record your visit.`,
    spotRequestRejected: ({ spotName }) => `We couldn't add ${spotName}.`,
  },
  ja: {
    like: ({ actorName }) => `${actorName}さんがあなたの記録にいいねしました。`,
    follow: ({ actorName }) => `${actorName}さんがあなたをフォローしました。`,
    spotRequestApproved: ({ spotName }) => `「${spotName}」が追加されました。記録をつけられます。`,
    spotRequestRejected: ({ spotName }) => `「${spotName}」の追加は見送られました。`,
  },
};

export function formatPushBody(kind: ActivityKind, language: PushLanguage, names: PushNames): string {
  return PUSH_BODIES[language][kind](names);
}
