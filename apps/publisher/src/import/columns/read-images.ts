import { LANGUAGES } from '@trails/content';
import { UserError } from '../../cli/user-error';
import { MAX_IMAGES_PER_LIST } from '../../source/limits';
import type { PointImage } from '../point-values';
import type { Row } from './row';

/** A comma separates file names only after an extension, since a name may hold one. */
const FILE_SEPARATOR_PATTERN = /[;|\n]|(?<=\.\w{3,4}),/;

/** Returns one text for each of `photoCount` photos if `cell` lists that many, else `cell` alone. */
function splitPerPhoto(cell: string, photoCount: number): string[] {
  const parts = cell.split(/[;|\n]/).map((part) => part.trim());
  return parts.length === photoCount ? parts : [cell];
}

/** Reads the photos in the row's nth photo column, with the nth alt text and credit columns. */
function readPhotoColumn(row: Row, columnIndex: number): PointImage[] {
  const cell = row.getCells('photo')[columnIndex] ?? '';
  const files = cell
    .split(FILE_SEPARATOR_PATTERN)
    .map((file) => file.trim())
    .filter(Boolean);
  if (files.length === 0 && columnIndex === 0) files.push('');

  return files.map((file, index) => {
    const image: PointImage = { file, alt: {}, credit: {} };
    for (const language of LANGUAGES) {
      const alt = splitPerPhoto(row.getCells(`alt.${language}`)[columnIndex] ?? '', files.length)[index];
      if (alt) image.alt[language] = alt;

      const translatedCredits = row.getCells(`credit.${language}`);
      const creditCells = translatedCredits.some(Boolean) ? translatedCredits : row.getCells('credit');
      const credits = splitPerPhoto(creditCells[columnIndex] ?? creditCells[0] ?? '', files.length);
      const credit = credits[index] ?? credits[0];
      if (credit) image.credit[language] = credit;
    }
    return image;
  });
}

export function readImages(row: Row): PointImage[] {
  const columnCount = Math.max(1, row.getCells('photo').length);
  const images = Array.from({ length: columnCount }, (_, index) => readPhotoColumn(row, index)).flat();
  if (images.length > MAX_IMAGES_PER_LIST) {
    throw new UserError(
      `${images.length} photos are over the limit of ${MAX_IMAGES_PER_LIST} for one place.`,
    );
  }
  const namedImages = images.filter((image) => image.file);
  if (namedImages.length > 0) return namedImages;
  return images.filter(({ alt, credit }) => Object.keys({ ...alt, ...credit }).length > 0);
}
