import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../hooks/useTheme';
import type { MapViewProps } from '../../services/map/MapViewProps';

export function ThemedMapView(props: Omit<MapViewProps, 'isDark'>) {
  const { MapView } = useServices();
  const { isDark } = useTheme();
  return <MapView isDark={isDark} {...props} />;
}
