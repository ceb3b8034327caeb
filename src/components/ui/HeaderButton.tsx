import { useHasLargeText } from '../../hooks/useHasLargeText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

interface HeaderButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A labelled pill for a `Header`. With large text it shows only its icon, to leave room for the title. */
export function HeaderButton(props: HeaderButtonProps) {
  return useHasLargeText() ? <IconButton {...props} /> : <Button isCompact variant="outline" {...props} />;
}
