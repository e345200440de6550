import { useEffect, useImperativeHandle, useRef, useState, type ComponentRef } from 'react';
import { Image, PixelRatio, Platform, StyleSheet, Text, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import {
  CAPTION_AREA,
  POSTCARD_HEIGHT,
  POSTCARD_JPEG_QUALITY,
  POSTCARD_WIDTH,
  type PostcardCanvasProps,
  type PostcardComposition,
} from '../../ports/postcard-images';

const LINE_HEIGHT_RATIO = 1.8;

function convertToPoints(pixels: number): number {
  return pixels / PixelRatio.get();
}

/** Returns an image that fills the postcard, and whether that very source has loaded. */
function useImageLayer(source: PostcardComposition['frameSource'] | null) {
  const key = JSON.stringify(source);
  const [result, setResult] = useState<{ key: string; status: 'loading' | 'ready' | 'failed' }>({
    key,
    status: 'loading',
  });
  if (result.key !== key) setResult({ key, status: 'loading' });
  if (source === null) return { element: null, status: 'ready' } as const;
  const element = (
    <Image
      key={key}
      testID="postcard-layer"
      source={source}
      resizeMode="cover"
      fadeDuration={0}
      onLoad={() => setResult({ key, status: 'ready' })}
      onError={() => setResult({ key, status: 'failed' })}
      style={styles.layer}
    />
  );
  return { element, status: result.status };
}

/** Lays the postcard out at 1080 physical pixels wide, since Android captures at layout size, and scales it to fit. */
export function PostcardCanvas({ ref, composition, width, onStatusChange }: PostcardCanvasProps) {
  const { photoUri, frameSource, plateColor, textColor, lines } = composition;
  const postcardView = useRef<ComponentRef<typeof View>>(null);
  const photo = useImageLayer(photoUri === null ? null : { uri: photoUri });
  const frame = useImageLayer(frameSource);
  const status = photo.status === 'ready' ? frame.status : photo.status;
  const size = { width: convertToPoints(POSTCARD_WIDTH), height: convertToPoints(POSTCARD_HEIGHT) };

  useEffect(() => onStatusChange(status), [onStatusChange, status]);

  useImperativeHandle(ref, () => ({
    async captureJpeg() {
      // view-shot takes points and returns a path on iOS; it takes pixels and returns a URI on Android.
      const captureSize = Platform.OS === 'ios' ? size : { width: POSTCARD_WIDTH, height: POSTCARD_HEIGHT };
      const result = await captureRef(postcardView, {
        ...captureSize,
        format: 'jpg',
        quality: POSTCARD_JPEG_QUALITY,
      });
      return result.startsWith('/') ? `file://${result}` : result;
    },
  }));

  const plateFrame = {
    left: convertToPoints(CAPTION_AREA.left),
    top: convertToPoints(CAPTION_AREA.top),
    width: convertToPoints(CAPTION_AREA.width),
    height: convertToPoints(CAPTION_AREA.height),
  };
  return (
    <View style={[styles.scaler, size, { transform: [{ scale: width / size.width }] }]}>
      <View ref={postcardView} collapsable={false} style={[size, photoUri !== null && styles.opaque]}>
        {photo.element}
        {frame.element}
        {plateColor !== null && <View style={[styles.plate, plateFrame, { backgroundColor: plateColor }]} />}
        {lines.map(({ text, fontFamily, fontSize, centerY }) => {
          const height = convertToPoints(fontSize * LINE_HEIGHT_RATIO);
          return (
            <View
              key={centerY}
              style={[styles.plate, plateFrame, { top: convertToPoints(centerY) - height / 2, height }]}
            >
              <Text
                allowFontScaling={false}
                adjustsFontSizeToFit
                numberOfLines={1}
                style={{
                  color: textColor,
                  fontFamily,
                  fontSize: convertToPoints(fontSize),
                  textAlign: 'center',
                }}
              >
                {text}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scaler: { position: 'absolute', transformOrigin: 'top left' },
  opaque: { backgroundColor: 'white' },
  layer: { position: 'absolute', width: '100%', height: '100%' },
  plate: { position: 'absolute', justifyContent: 'center' },
});
