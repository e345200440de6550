import type { PostcardImages } from '../../ports/postcard-images';
import { createDatabaseGetter } from './database';
import { PostcardCanvas } from './postcard-canvas';

const STORE_NAME = 'images';

export function createWebPostcardImages(): PostcardImages {
  const getDatabase = createDatabaseGetter('trails-postcards', [STORE_NAME]);
  /** Images that have been shown. Sharing uses these, because Safari allows no wait between the tap and `share`. */
  const openImages = new Map<string, { file: File; uri: string }>();

  async function openImage(filePath: string) {
    if (!openImages.has(filePath)) {
      const bytes: ArrayBuffer | undefined = await (await getDatabase()).get(STORE_NAME, filePath);
      if (!bytes) return undefined;
      const file = new File([bytes], filePath.replaceAll('/', '-'), { type: 'image/jpeg' });
      if (!openImages.has(filePath)) openImages.set(filePath, { file, uri: URL.createObjectURL(file) });
    }
    return openImages.get(filePath);
  }

  return {
    Canvas: PostcardCanvas,
    async saveImage(temporaryUri, filePath) {
      const bytes = await (await fetch(temporaryUri)).arrayBuffer();
      URL.revokeObjectURL(temporaryUri);
      await (await getDatabase()).put(STORE_NAME, bytes, filePath);
    },
    resolveImageUri: async (filePath) => (await openImage(filePath))?.uri,
    async deleteImage(filePath) {
      await (await getDatabase()).delete(STORE_NAME, filePath);
      URL.revokeObjectURL(openImages.get(filePath)?.uri ?? '');
      openImages.delete(filePath);
    },
    async shareImage(filePath) {
      const image = await openImage(filePath);
      if (!image) throw new Error(`No postcard image is stored at ${filePath}`);
      const shareData = { files: [image.file] };
      try {
        if ('canShare' in navigator && navigator.canShare(shareData)) return await navigator.share(shareData);
      } catch (error) {
        if (error instanceof DOMException && error.name === 'AbortError') return;
      }
      Object.assign(document.createElement('a'), { href: image.uri, download: image.file.name }).click();
    },
  };
}
