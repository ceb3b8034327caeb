import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/ui/IconButton';
import { useHasUnreadActivity } from '../hooks/useHasUnreadActivity';

export function ActivityButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnread = useHasUnreadActivity();

  return (
    <IconButton
      icon="notifications-outline"
      label={t(hasUnread ? 'activity.titleWithUnread' : 'activity.title')}
      hasDot={hasUnread}
      onPress={() => navigation.navigate('Activity')}
    />
  );
}
