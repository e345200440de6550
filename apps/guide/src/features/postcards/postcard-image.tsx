import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { POSTCARD_HEIGHT, POSTCARD_WIDTH } from '../../ports/postcard-images';
import { Image } from '../../ui/image';
import { useTheme } from '../../ui/theme';
import { useServices } from '../services';

export const POSTCARD_ASPECT_RATIO = POSTCARD_WIDTH / POSTCARD_HEIGHT;
const MIN_WIDTH = 200;

/** Returns the style of a centred postcard that takes at most `heightFraction` of the window. */
export function usePostcardFrameStyle(heightFraction: number) {
  const maxWidth = Math.max(useWindowDimensions().height * heightFraction * POSTCARD_ASPECT_RATIO, MIN_WIDTH);
  return { width: '100%', maxWidth, alignSelf: 'center' } as const;
}

/** A saved postcard's picture. Its parent supplies the spoken label. */
export function PostcardImage({ filePath }: { filePath: string }) {
  const { postcardImages } = useServices().ports;
  const { colors } = useTheme();
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    postcardImages.resolveImageUri(filePath).then(setUri, () => setUri(undefined));
  }, [filePath, postcardImages]);
  return (
    <View style={{ aspectRatio: POSTCARD_ASPECT_RATIO, backgroundColor: colors.surfaceSunken }}>
      {uri !== undefined && <Image source={{ uri }} isPrivate />}
    </View>
  );
}
