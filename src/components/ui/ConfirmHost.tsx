import { type ReactNode, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useConfirmStore } from '../../hooks/useConfirm';
import { ConfirmDialog } from './ConfirmDialog';

/**
 * Shows the dialog of `useConfirm()` above its children. The app and each open sheet mount one, because a view
 * at the root cannot cover a native modal, and iOS does not present two sibling modals at once.
 */
export function ConfirmHost({ children }: { children: ReactNode }) {
  const hostId = useId();
  const store = useConfirmStore();
  const request = useStore(store, (state) => (state.hostIds.at(-1) === hostId ? state.request : null));

  useEffect(() => {
    store.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () => store.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [store, hostId]);

  return (
    <>
      <View
        // A flattened view would be created when the dialog opens, and its native children moved into it.
        collapsable={false}
        // Android has no `accessibilityViewIsModal`, so TalkBack would reach the content behind the dialog.
        importantForAccessibility={request ? 'no-hide-descendants' : 'auto'}
        style={styles.content}
      >
        {children}
      </View>
      {request && <ConfirmDialog request={request} />}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
