import { activitySubjectSchema } from '@meguricho/domain/community/activity';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import type { PushMessage } from '../../services/push/PushService';
import { savePushToken } from '../../services/push/pushTokens';
import { useLanguage } from '../useLanguage';
import { useOpenActivity } from './useOpenActivity';

/** Registers this phone for push messages and opens the screen of a tapped one. Call it once, inside the navigator. */
export function usePushRegistration(): void {
  const services = useServices();
  const { uid } = useSession();
  const language = useLanguage();
  const openActivity = useOpenActivity();

  useEffect(() => {
    const platform = Platform.OS === 'ios' ? 'ios' : 'android';
    // Every launch registers again, which is the retry after a failure.
    savePushToken(services, uid, { platform, language }).catch(() => undefined);
  }, [services, uid, language]);

  const openMessage = useEffectEvent((message: PushMessage) => {
    // A notification can remain on the phone from an account that has since signed out.
    if (message.userId !== uid) return;
    const { data: subject } = activitySubjectSchema.safeParse(message);
    if (subject) openActivity(subject);
  });

  useEffect(() => services.pushService?.onMessage((message) => openMessage(message)), [services]);
}
