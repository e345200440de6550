import type { Guide, Localized } from '@trails/content';
import { useMemo } from 'react';
import airmail from '../../../assets/frames/airmail.png';
import copper from '../../../assets/frames/copper.png';
import daffodils from '../../../assets/frames/daffodils.png';
import poster from '../../../assets/frames/poster.png';
import seaside from '../../../assets/frames/seaside.png';
import victorian from '../../../assets/frames/victorian.png';
import type { PostcardComposition } from '../../ports/postcard-images';
import { useAssetUri } from '../downloads/use-asset-uri';
import { useGuide } from '../downloads/use-trails';

export interface PostcardFrame {
  id: string;
  name: Localized;
  overlay: { bundledImage: number } | { guidePath: string };
  textColor: string;
  plateColor?: string;
}

export const DEFAULT_FRAME: PostcardFrame = {
  id: 'poster',
  name: { cy: 'Poster teithio', en: 'Travel poster' },
  overlay: { bundledImage: poster },
  textColor: '#FCF0D2',
};

const BUNDLED_FRAMES: PostcardFrame[] = [
  DEFAULT_FRAME,
  {
    id: 'seaside',
    name: { cy: 'Glan y môr', en: 'Seaside' },
    overlay: { bundledImage: seaside },
    textColor: '#123F55',
  },
  {
    id: 'copper',
    name: { cy: 'Plât copr', en: 'Copper plate' },
    overlay: { bundledImage: copper },
    textColor: '#FDE6C6',
  },
  {
    id: 'daffodils',
    name: { cy: 'Cennin Pedr', en: 'Daffodils' },
    overlay: { bundledImage: daffodils },
    textColor: '#FFF6D0',
  },
  {
    id: 'victorian',
    name: { cy: 'Oes Fictoria', en: 'Victorian' },
    overlay: { bundledImage: victorian },
    textColor: '#4A1422',
  },
  {
    id: 'airmail',
    name: { cy: 'Post awyr', en: 'Airmail' },
    overlay: { bundledImage: airmail },
    textColor: '#1B3563',
  },
];

/** Returns the bundled frames, then the guide's. A guide's frame replaces a bundled one with the same id. */
export function listFrames(guide: Guide | null): PostcardFrame[] {
  const guideFrames = (guide?.frames ?? []).map(({ id, name, overlayImage }) => ({
    id,
    name,
    overlay: { guidePath: overlayImage },
    textColor: '#1F2A32',
    plateColor: '#FFFCF5',
  }));
  return [...new Map([...BUNDLED_FRAMES, ...guideFrames].map((frame) => [frame.id, frame])).values()];
}

/** Returns the frame's image, or undefined while a guide's frame is being located. */
export function useFrameSource({ overlay }: PostcardFrame): PostcardComposition['frameSource'] | undefined {
  const uri = useAssetUri(useGuide(), 'guidePath' in overlay ? overlay.guidePath : null);
  const uriSource = useMemo(() => (uri === undefined ? undefined : { uri }), [uri]);
  return 'bundledImage' in overlay ? overlay.bundledImage : uriSource;
}
