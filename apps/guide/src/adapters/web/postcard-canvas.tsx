import { Asset } from 'expo-asset';
import { useEffect, useImperativeHandle, useRef } from 'react';
import {
  CAPTION_AREA,
  POSTCARD_HEIGHT,
  POSTCARD_JPEG_QUALITY,
  POSTCARD_WIDTH,
  type PostcardCanvasProps,
  type PostcardComposition,
} from '../../ports/postcard-images';

/** The browser applies a photo's EXIF orientation when it decodes it. */
async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.crossOrigin = 'anonymous';
  image.src = uri;
  await image.decode();
  return image;
}

function drawPostcard(
  context: CanvasRenderingContext2D,
  images: HTMLImageElement[],
  composition: PostcardComposition,
) {
  context.clearRect(0, 0, POSTCARD_WIDTH, POSTCARD_HEIGHT);
  context.fillStyle = 'white';
  if (composition.photoUri !== null) context.fillRect(0, 0, POSTCARD_WIDTH, POSTCARD_HEIGHT);

  context.imageSmoothingQuality = 'high';
  for (const image of images) {
    const scale = Math.max(POSTCARD_WIDTH / image.naturalWidth, POSTCARD_HEIGHT / image.naturalHeight);
    const width = image.naturalWidth * scale;
    const height = image.naturalHeight * scale;
    context.drawImage(image, (POSTCARD_WIDTH - width) / 2, (POSTCARD_HEIGHT - height) / 2, width, height);
  }
  if (composition.plateColor !== null) {
    context.fillStyle = composition.plateColor;
    context.fillRect(CAPTION_AREA.left, CAPTION_AREA.top, CAPTION_AREA.width, CAPTION_AREA.height);
  }

  context.fillStyle = composition.textColor;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  for (const { text, fontFamily, fontSize, centerY } of composition.lines) {
    context.font = `${fontSize}px ${fontFamily}`;
    context.fillText(text, POSTCARD_WIDTH / 2, centerY, CAPTION_AREA.width);
  }
}

export function PostcardCanvas({ ref, composition, width, onStatusChange }: PostcardCanvasProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  /** The decoded images of the latest composition, so that typing a caption does not decode them again. */
  const decodedImages = useRef(new Map<string, HTMLImageElement>());

  useEffect(() => {
    let isCurrent = true;
    const { photoUri, frameSource, lines } = composition;
    const frameUri = typeof frameSource === 'object' ? frameSource.uri : Asset.fromModule(frameSource).uri;
    const uris = photoUri === null ? [frameUri] : [photoUri, frameUri];
    if (uris.some((uri) => !decodedImages.current.has(uri))) onStatusChange('loading');

    async function renderComposition(): Promise<void> {
      await Promise.allSettled(lines.map(({ fontFamily }) => document.fonts.load(`16px ${fontFamily}`)));
      const entries = await Promise.all(
        uris.map(async (uri) => [uri, decodedImages.current.get(uri) ?? (await loadImage(uri))] as const),
      );
      const context = canvasRef.current?.getContext('2d');
      if (!isCurrent || !context) return;
      decodedImages.current = new Map(entries);
      drawPostcard(context, [...decodedImages.current.values()], composition);
      onStatusChange('ready');
    }
    renderComposition().catch(() => {
      if (isCurrent) onStatusChange('failed');
    });
    return () => {
      isCurrent = false;
    };
  }, [composition, onStatusChange]);

  useImperativeHandle(ref, () => ({
    async captureJpeg() {
      const canvas = canvasRef.current;
      const blob =
        canvas &&
        (await new Promise<Blob | null>((resolve) =>
          canvas.toBlob(resolve, 'image/jpeg', POSTCARD_JPEG_QUALITY),
        ));
      if (!blob) throw new Error('The canvas could not be encoded as image/jpeg');
      return URL.createObjectURL(blob);
    },
  }));

  return (
    <canvas
      ref={canvasRef}
      width={POSTCARD_WIDTH}
      height={POSTCARD_HEIGHT}
      style={{ position: 'absolute', width }}
    />
  );
}
