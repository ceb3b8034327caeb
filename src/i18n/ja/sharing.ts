import type { sharing as english } from '../en/sharing';
import type { JapaneseMessages } from '../JapaneseMessages';

export const sharing: JapaneseMessages<typeof english> = {
  shareImage: '画像を共有',
  shareLink: 'リンクを共有',
  failed: '共有できませんでした。もう一度お試しください。',
};
