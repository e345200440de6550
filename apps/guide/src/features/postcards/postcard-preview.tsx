import { useIsFocused } from 'expo-router';
import { useMemo, useState, type Ref } from 'react';
import { View } from 'react-native';
import { useTranslator } from '../../i18n/language-context';
import type { CameraHandle } from '../../ports/camera';
import type { PostcardCanvasProps } from '../../ports/postcard-images';
import { FONT_FAMILIES } from '../../ui/fonts';
import { useTheme } from '../../ui/theme';
import { useServices } from '../services';
import { layOutText } from './caption';
import { useFrameSource, type PostcardFrame } from './frames';
import { POSTCARD_ASPECT_RATIO, usePostcardFrameStyle } from './postcard-image';
import type { PhotoSource } from './use-photo-source';

interface PostcardPreviewProps {
  source: PhotoSource;
  frame: PostcardFrame;
  caption: string;
  trailTitle: string;
  cameraRef: Ref<CameraHandle>;
  canvasRef: PostcardCanvasProps['ref'];
  onStatusChange: PostcardCanvasProps['onStatusChange'];
}

/** The postcard as it will be saved, over the live camera until there is a photo. */
export function PostcardPreview({
  source,
  frame,
  caption,
  trailTitle,
  cameraRef,
  canvasRef,
  onStatusChange,
}: PostcardPreviewProps) {
  const { camera, postcardImages } = useServices().ports;
  const { colors } = useTheme();
  const { formatMessage } = useTranslator();
  const isFocused = useIsFocused();
  const [width, setWidth] = useState(0);
  const { photoUri } = source;
  const frameStyle = usePostcardFrameStyle(photoUri === null ? 0.6 : 0.46);
  const frameSource = useFrameSource(frame);

  const composition = useMemo(() => {
    if (frameSource === undefined) return null;
    const lines = layOutText(caption, trailTitle, FONT_FAMILIES);
    const plateColor = lines.length > 0 ? (frame.plateColor ?? null) : null;
    return { photoUri, frameSource, plateColor, textColor: frame.textColor, lines };
  }, [caption, frame, frameSource, photoUri, trailTitle]);

  return (
    <View accessible role="img" aria-label={formatMessage('postcards.preview')} style={frameStyle}>
      <View
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{
          aspectRatio: POSTCARD_ASPECT_RATIO,
          overflow: 'hidden',
          backgroundColor: colors.surfaceSunken,
        }}
      >
        {photoUri === null && isFocused && (
          <camera.Preview
            ref={cameraRef}
            facing={source.facing}
            onReady={source.handleCameraReady}
            onUnavailable={source.handleCameraUnavailable}
          />
        )}
        {composition && (
          <postcardImages.Canvas
            ref={canvasRef}
            composition={composition}
            width={width}
            onStatusChange={onStatusChange}
          />
        )}
      </View>
    </View>
  );
}
