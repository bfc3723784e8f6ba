import type { Localizer } from '@/i18n/createLocalizer';
import type { MosqueConfig } from '@/lib/config/MosqueConfig';
import type { AppServices } from '@/services/AppServices';
import type { ReadonlyStore } from '@/stores/createPersistedStore';
import type { Stores } from '@/stores/createStores';

export interface RuntimeDependencies {
  config: MosqueConfig;
  services: AppServices;
  stores: Stores;
  localizerStore: ReadonlyStore<Localizer>;
}
