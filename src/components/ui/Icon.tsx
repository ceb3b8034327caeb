import createIconSet from '@expo/vector-icons/createIconSet';

import glyphMap from '../../../assets/icons.generated.json';
import type { ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/** The font holds only the Ionicons in use. After naming another one, run `npm run icons`. */
export type IconName = keyof typeof glyphMap;

export const Ionicons = createIconSet(glyphMap, 'ionicons', require('../../../assets/icons.ttf'));

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
