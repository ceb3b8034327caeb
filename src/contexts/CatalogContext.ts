import type { CatalogStore } from '../services/catalog/catalogStore';
import { createRequiredContext } from './createRequiredContext';

export const [CatalogContext, useCatalogStore] = createRequiredContext<CatalogStore>('CatalogContext');
