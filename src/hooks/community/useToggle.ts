import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';

import { showToast } from '../../components/ui/Toast';
import { queryKeys } from '../../constants/queryKeys';
import { flipToggle, type ToggleState } from '../../services/community/flipToggle';

interface ToggleOptions {
  kind: 'like' | 'follow';
  id: string;
  writeValue: (value: boolean) => Promise<void>;
  failureMessage: string;
}

/** `toggleState` is shared by every button with this `kind` and `id`, and undefined until one is pressed. */
export function useToggle({ kind, id, writeValue, failureMessage }: ToggleOptions) {
  const queryClient = useQueryClient();
  const queryKey = queryKeys.toggle(kind, id);
  // The state must outlive a recycled row, whose list still holds the value from before the press.
  const { data: toggleState } = useQuery<ToggleState>({ queryKey, queryFn: skipToken, gcTime: Infinity });

  function flipValue(displayedValue: boolean) {
    Haptics.selectionAsync();
    flipToggle({ queryClient, queryKey, displayedValue, writeValue }).catch(() =>
      showToast('error', failureMessage),
    );
  }

  return { toggleState, flipValue };
}
