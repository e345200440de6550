import type { Language } from '@trails/content';
import type { Analytics } from '../../ports/analytics';
import type { Content } from '../../ports/content';
import type { Downloader } from '../../ports/downloader';
import type { Files } from '../../ports/files';
import type { Lifecycle } from '../../ports/lifecycle';
import type { Network } from '../../ports/network';
import type { Storage } from '../../ports/storage';
import type { CatalogStore } from '../catalog/catalog-store';
import type { Documents } from '../storage/documents';
import type { DownloadRecords } from './download-records';
import type { FileInventory } from './file-inventory';

export interface DownloadDependencies {
  ports: {
    content: Content;
    downloader: Downloader;
    files: Files;
    lifecycle: Lifecycle;
    network: Network;
    storage: Storage;
  };
  analytics: Analytics;
  catalog: CatalogStore;
  documents: Documents;
  settings: { state: { getState(): { language: Language } } };
}

/** What the parts of the download store share. */
export interface DownloadContext extends DownloadDependencies {
  inventory: FileInventory;
  records: DownloadRecords;
}
