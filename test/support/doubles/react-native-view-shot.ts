/**
 * react-native-view-shot with its traps: iOS takes points and returns a bare path; Android takes pixels,
 * draws at layout size and cannot find a collapsed view. A capture's content is a JSON description.
 */
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import { fileSystem } from './expo-file-system';

export async function captureRef({ current: view }, { width, height, format = 'png' }) {
  const isIos = Platform.OS === 'ios';
  if (!isIos && view.props.collapsable !== false) throw new Error('The view was collapsed');

  const style = StyleSheet.flatten(view.props.style);
  const outputScale = isIos ? PixelRatio.get() : 1;
  const capture = {
    format,
    width: Math.round((width ?? style.width) * outputScale),
    height: Math.round((height ?? style.height) * outputScale),
    drawnWidth: Math.round(style.width * PixelRatio.get()),
    isOpaque: style.backgroundColor !== undefined,
  };
  const filePath = `/cache/capture.${format}`;
  fileSystem.files.set(`file://${filePath}`, Buffer.from(JSON.stringify(capture)));
  return isIos ? filePath : `file://${filePath}`;
}
