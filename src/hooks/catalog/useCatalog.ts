import type { Catalog } from '@meguricho/domain/catalog/catalog';
import { useStore } from 'zustand';

import { useCatalogStore } from '../../contexts/CatalogContext';

/** Returns the spots and routes that are available offline. The object changes only when its content does. */
export function useCatalog(): Catalog {
  return useStore(useCatalogStore().state, (state) => state.catalog);
}
