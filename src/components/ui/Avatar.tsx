import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { FIXED_COLORS } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { Text } from './Text';

interface AvatarProps {
  displayName: string;
  avatarUrl: string | null;
  size?: number;
}

function getBackgroundColor(displayName: string) {
  const hash = Array.from(displayName).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return FIXED_COLORS.avatars[hash % FIXED_COLORS.avatars.length];
}

/** Shows the name's first character until the picture loads, and when there is none. */
export function Avatar({ displayName, avatarUrl, size = 32 }: AvatarProps) {
  const { mediaStore } = useServices();
  const circle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: getBackgroundColor(displayName),
  };

  return (
    <View aria-hidden style={[styles.avatar, circle]}>
      <Text
        variant="name"
        allowFontScaling={false}
        style={[styles.initial, { fontSize: size * 0.42, lineHeight: size * 0.6 }]}
      >
        {Array.from(displayName)[0]?.toUpperCase()}
      </Text>
      {avatarUrl !== null && mediaStore.isTrustedUrl(avatarUrl) && (
        <Image source={avatarUrl} recyclingKey={avatarUrl} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  initial: { color: FIXED_COLORS.onNavy },
});
