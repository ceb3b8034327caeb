import type { User } from '@meguricho/domain/users/user';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UserLink } from '../../../components/community/UserLink';
import { SPACING } from '../../../constants/theme';

/** A user in a list, with a button as its child. With large text, the button moves to its own line. */
export function UserRow({ user, children }: { user: User; children: ReactNode }) {
  return (
    <View style={styles.row}>
      <View style={styles.user}>
        <UserLink user={user} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  user: { flexGrow: 1, flexBasis: 130 },
});
