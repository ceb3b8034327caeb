import type { QueryClient, QueryKey } from '@tanstack/react-query';

export interface ToggleState {
  /** The value that the user chose last. */
  value: boolean;
  isSending: boolean;
}

interface FlipToggleOptions {
  queryClient: QueryClient;
  /** The cache entry that holds the toggle's `ToggleState`. */
  queryKey: QueryKey;
  displayedValue: boolean;
  writeValue: (value: boolean) => Promise<void>;
}

/**
 * Inverts the toggle in the cache at once, with one request in flight and only the latest choice queued.
 * When a request fails, restores the last confirmed value and rejects. A call during a request resolves at once.
 */
export async function flipToggle({ queryClient, queryKey, displayedValue, writeValue }: FlipToggleOptions) {
  const getState = () => queryClient.getQueryData<ToggleState>(queryKey);
  const setState = (state: ToggleState) => queryClient.setQueryData(queryKey, state);

  const activeState = getState();
  if (activeState?.isSending) {
    setState({ value: !activeState.value, isSending: true });
    return;
  }

  let confirmedValue = displayedValue;
  setState({ value: !confirmedValue, isSending: true });
  try {
    while (getState()?.value === !confirmedValue) {
      await writeValue(!confirmedValue);
      confirmedValue = !confirmedValue;
    }
  } finally {
    setState({ value: confirmedValue, isSending: false });
  }
}
