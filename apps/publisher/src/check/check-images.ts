import path from 'node:path';
import { FRAME_SIZE_PX } from '../media/image-formats';
import { hasTranslation, type SourceFrame, type SourceGuide, type SourceImage } from '../source/model';

const FRAME_ASPECT_TOLERANCE = 0.01;

export function listImages(guide: SourceGuide): SourceImage[] {
  const trailImages = guide.trails.flatMap((trail) => [
    trail.cover,
    ...trail.gallery,
    ...trail.points.flatMap((point) => point.images),
  ]);
  return [guide.cover, ...trailImages].filter((image) => image !== null);
}

function checkFrame({ file, location }: SourceFrame): void {
  const { width, height, hasTransparency } = file.properties;
  const fix = `Export it as a PNG of ${FRAME_SIZE_PX.width} × ${FRAME_SIZE_PX.height} pixels, transparent where the photo shows.`;
  if (Math.abs(width / height - FRAME_SIZE_PX.width / FRAME_SIZE_PX.height) > FRAME_ASPECT_TOLERANCE) {
    const message = `The frame is ${width} × ${height} pixels, which is not the shape of a postcard.`;
    location.getChild('file').reportError({ code: 'invalid-frame', message, fix });
  }
  if (!hasTransparency) {
    const message = 'The frame has no transparent part, so it would hide the photo.';
    location.getChild('file').reportError({ code: 'invalid-frame', message, fix });
  }
}

export function checkImages(guide: SourceGuide): void {
  for (const { file, alt, credit, location } of listImages(guide)) {
    const fileName = path.basename(file.absolutePath);
    if (!hasTranslation(alt)) {
      location.getChild('alt').reportWarning({
        code: 'missing-alt-text',
        message: `${fileName} has no alt text.`,
        fix: 'Describe it for someone who cannot see it, as "alt: { cy: …, en: … }".',
      });
    }
    if (!hasTranslation(credit) && !hasTranslation(guide.imageCredit)) {
      location.getChild('credit').reportWarning({
        code: 'missing-credit',
        message: `${fileName} has no credit.`,
        fix: 'Name its maker as "credit", or set "imageCredit" in guide.yaml for all pictures.',
      });
    }
  }
  guide.frames.forEach(checkFrame);
}
