import { useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text } from 'react-native';

import { FIXED_COLORS, RADIUS, SPACING, TYPOGRAPHY } from '../../src/constants/theme';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../demo/demoLogins';
import type { DevEnvironment } from '../entry/createDevEnvironment';
import { FakeSettingsControls } from './FakeSettingsControls';
import { OptionGroup } from './OptionGroup';

type DemoLoginName = keyof typeof DEMO_LOGINS;

/** A handle on the right edge that opens the demo logins and the settings of the fakes. */
export function DevControls({ environment }: { environment: DevEnvironment }) {
  const [isOpen, setIsOpen] = useState(false);
  const [signInError, setSignInError] = useState('');
  const closePanel = () => setIsOpen(false);

  function signInAs(name: DemoLoginName) {
    setSignInError('');
    environment
      .signIn(DEMO_LOGINS[name].email, DEMO_PASSWORD)
      .then(closePanel, (error) => setSignInError(String(error)));
  }

  function emitFollowMessage() {
    const userId = environment.services.auth.currentUser?.uid ?? '';
    const actor = userId === DEMO_LOGINS.free.uid ? DEMO_LOGINS.premium : DEMO_LOGINS.free;
    closePanel();
    environment.pushService.emitMessage({ kind: 'follow', userId, actorId: actor.uid });
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev controls"
        hitSlop={SPACING.sm}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Text style={styles.handleLabel}>{'D\nE\nV'}</Text>
      </Pressable>
      <Modal visible={isOpen} transparent animationType="fade" onRequestClose={closePanel}>
        <Pressable role="button" aria-label="Close dev controls" onPress={closePanel} style={styles.scrim} />
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
          <OptionGroup
            title="Sign in as"
            options={Object.keys(DEMO_LOGINS) as DemoLoginName[]}
            onSelect={signInAs}
          />
          {!!signInError && <Text style={styles.error}>{signInError}</Text>}
          <FakeSettingsControls store={environment.fakeSettings} />
          <OptionGroup title="Open a notification" options={['new follower']} onSelect={emitFollowMessage} />
        </ScrollView>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '60%',
    right: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderTopLeftRadius: RADIUS.tile,
    borderBottomLeftRadius: RADIUS.tile,
    backgroundColor: FIXED_COLORS.scrim,
  },
  handleLabel: { fontSize: 10, fontWeight: '700', color: FIXED_COLORS.onNavy },
  scrim: { height: '20%', backgroundColor: FIXED_COLORS.scrim },
  panel: { backgroundColor: FIXED_COLORS.navy },
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingBottom: 2 * SPACING.xxl },
  error: { ...TYPOGRAPHY.caption, color: FIXED_COLORS.gold },
});
