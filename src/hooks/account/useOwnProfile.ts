import { useEffect, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { watchProfile, type ProfileState } from '../../services/profile/watchProfile';

export function useOwnProfile(uid: string) {
  const services = useServices();
  const [state, setState] = useState<ProfileState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => watchProfile(services, uid, setState), [services, uid, attemptCount]);

  function retry() {
    setState({ status: 'loading' });
    setAttemptCount(attemptCount + 1);
  }

  return { state, retry };
}
