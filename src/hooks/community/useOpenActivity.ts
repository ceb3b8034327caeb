import type { ActivitySubject } from '@meguricho/domain/community/activity';
import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the screen which an activity or a push message is about. */
export function useOpenActivity() {
  const navigation = useNavigation();

  return function openActivity({ kind, actorId, visitId }: ActivitySubject) {
    if (kind === 'like' && visitId) navigation.navigate('VisitDetail', { visitId });
    else if (kind === 'follow' && actorId) navigation.navigate('UserProfile', { userId: actorId });
    else if (kind === 'spotRequestApproved' || kind === 'spotRequestRejected')
      navigation.navigate('SpotRequests');
    else navigation.navigate('Activity');
  };
}
