import type { ReactNode } from 'react';

import { SyncBanner } from '../components/SyncBanner';
import { BannerContext } from '../components/ui/Screen';
import { CatalogProvider } from './CatalogProvider';
import { JournalProvider } from './JournalProvider';

const SYNC_BANNER = <SyncBanner />;

/** The signed-in account's data. Needs `QueryProvider` and `SessionContext` above it. */
export function AccountProviders({ children }: { children: ReactNode }) {
  return (
    <CatalogProvider>
      <JournalProvider>
        <BannerContext value={SYNC_BANNER}>{children}</BannerContext>
      </JournalProvider>
    </CatalogProvider>
  );
}
