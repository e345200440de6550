import type { ComponentType, Ref } from 'react';

export const POSTCARD_WIDTH = 1080;
export const POSTCARD_HEIGHT = 1350;
export const POSTCARD_JPEG_QUALITY = 0.92;

/** The part of every frame that text is centred in, in postcard pixels. */
export const CAPTION_AREA = { left: 110, top: 1085, width: 860, height: 210 } as const;

/** One centred line of text, in postcard pixels. */
export interface PostcardTextLine {
  text: string;
  fontFamily: string;
  fontSize: number;
  centerY: number;
}

/** The layers of a postcard, bottom first. The photo is cropped to fill the postcard. */
export interface PostcardComposition {
  /** Null leaves the frame's window transparent, to lay it over the camera. */
  photoUri: string | null;
  /** A bundled image or a URI. */
  frameSource: number | { uri: string };
  /** Fills `CAPTION_AREA` behind the text, for a frame whose colours are unknown. */
  plateColor: string | null;
  textColor: string;
  lines: PostcardTextLine[];
}

export interface PostcardCanvasHandle {
  /** Encodes what is shown as a JPEG of the postcard's size, and resolves to its temporary URI. */
  captureJpeg(): Promise<string>;
}

export interface PostcardCanvasProps {
  ref: Ref<PostcardCanvasHandle>;
  composition: PostcardComposition;
  /** The width on screen, in points. */
  width: number;
  /** Reports whether the photo and the frame have loaded. Capture only when `ready`. */
  onStatusChange(status: 'loading' | 'ready' | 'failed'): void;
}

export interface PostcardImages {
  /** Shows a composition and captures it, so that the preview and the saved file cannot differ. */
  Canvas: ComponentType<PostcardCanvasProps>;
  /** Moves a captured JPEG to `filePath`, which is relative. */
  saveImage(temporaryUri: string, filePath: string): Promise<void>;
  resolveImageUri(filePath: string): Promise<string | undefined>;
  deleteImage(filePath: string): Promise<void>;
  /** Opens the share sheet, or saves the file where there is none. */
  shareImage(filePath: string): Promise<void>;
}
