import { z } from 'zod/v3';
import type { Ports } from '../../ports';
import type { Analytics } from '../../ports/analytics';
import type { Documents } from '../storage/documents';

const postcardSchema = z.object({
  id: z.string(),
  createdAt: z.string(),
  filePath: z.string(),
  frameId: z.string(),
  caption: z.string(),
  trailId: z.nullable(z.string()),
});

export type Postcard = z.output<typeof postcardSchema>;

interface PostcardDependencies {
  ports: Pick<Ports, 'device' | 'postcardImages'>;
  analytics: Analytics;
  documents: Documents;
}

export function createPostcardStore({
  ports: { device, postcardImages },
  analytics,
  documents,
}: PostcardDependencies) {
  /** Newest first. */
  const document = documents.createDocument<{ postcards: Postcard[] }>({
    key: 'postcards',
    formatVersion: 1,
    schema: z.object({ postcards: z.array(postcardSchema) }),
    defaultValue: { postcards: [] },
  });

  function removeRecord(id: string): Promise<void> {
    return document.update(({ postcards }) => ({
      postcards: postcards.filter((postcard) => postcard.id !== id),
    }));
  }

  return {
    state: document.state,
    load: document.load,

    /** Stores the captured JPEG and then its record. Rejects, leaving neither, if either cannot be written. */
    async savePostcard(
      temporaryUri: string,
      details: Pick<Postcard, 'frameId' | 'caption' | 'trailId'>,
    ): Promise<Postcard> {
      const id = device.createUuid();
      const postcard = {
        ...details,
        id,
        createdAt: new Date().toISOString(),
        filePath: `postcards/${id}.jpg`,
      };
      await postcardImages.saveImage(temporaryUri, postcard.filePath);
      await document.update(({ postcards }) => ({ postcards: [postcard, ...postcards] }));
      if (document.hasUnsavedChanges()) {
        await Promise.all([removeRecord(id), postcardImages.deleteImage(postcard.filePath)]);
        throw new Error(`The record of postcard ${id} could not be saved`);
      }
      analytics.capture('postcard_saved', details.trailId === null ? {} : { trailId: details.trailId });
      return postcard;
    },

    /** Deletes the file first, so that an interruption cannot leave a photo that no record points to. */
    async deletePostcard({ id, filePath }: Postcard): Promise<void> {
      await postcardImages.deleteImage(filePath);
      await removeRecord(id);
    },
  };
}

export type PostcardStore = ReturnType<typeof createPostcardStore>;
