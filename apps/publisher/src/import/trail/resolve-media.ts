import { LANGUAGES } from '@trails/content';
import type { ImportedPoint, PointImage } from '../point-values';
import { getUserMessage, type Messages } from '../problems';
import type { MediaCollector, MediaType } from './media-files';

/** Replaces the file names in the point's cells with the paths that the files will have in the trail. */
export async function resolveMedia(
  { location, values }: ImportedPoint,
  sheetDirectory: string,
  collector: MediaCollector,
  messages: Messages,
): Promise<void> {
  async function resolveFile(name: string, type: MediaType): Promise<string | undefined> {
    if (/^https?:\/\//i.test(name)) {
      messages.notes.push(
        `${location}: ${name} is not downloaded. Save the file, and write its name instead.`,
      );
      return undefined;
    }
    try {
      return await collector.addFile(name, sheetDirectory, type);
    } catch (error) {
      messages.errors.push(`${location}: ${getUserMessage(error)}`);
      return undefined;
    }
  }

  for (const language of LANGUAGES) {
    const name = values[`audio.${language}`];
    if (name) values[`audio.${language}`] = await resolveFile(name, 'audio');
  }
  const images: PointImage[] = [];
  for (const image of values.images ?? []) {
    const file = image.file && (await resolveFile(image.file, 'image'));
    if (file !== undefined) images.push({ ...image, file });
  }
  values.images = images.length > 0 ? images : undefined;
}
