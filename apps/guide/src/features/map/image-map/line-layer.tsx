import type { Position } from '@trails/content';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { MapCamera, MapLine, Size } from '../../../ports/tile-map';
import { projectToScreen } from '../camera';
import { createCentredStyle } from './centred-style';

/** The lines are drawn this many points beyond each edge of the viewport. */
const OVERSCAN = 150;
/** Beyond this change of zoom, scaled lines would look too thick or too thin. */
const MAX_ZOOM_DRIFT = 0.25;

interface LineLayerProps {
  lines: MapLine[];
  camera: MapCamera;
  size: Size;
}

function formatPathData(positions: Position[], camera: MapCamera): string {
  const offsets = positions.map((position) => projectToScreen(position, camera));
  return `M${offsets.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

const LineDrawing = memo(function LineDrawing({
  lines,
  camera,
  width,
  height,
}: Omit<LineLayerProps, 'size'> & Size) {
  return (
    <Svg width={width} height={height} viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
      {lines.map((line) => (
        <Path
          key={line.key}
          d={formatPathData(line.positions, camera)}
          fill="none"
          stroke={line.color}
          strokeWidth={line.width}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
});

/**
 * Draws `lines` once for many frames, and moves that drawing with `camera` until it no longer covers the
 * viewport. A drawing of the whole map would exceed Android's bitmap limit at a high zoom.
 */
export const LineLayer = memo(function LineLayer({ lines, camera, size }: LineLayerProps) {
  const [drawingCamera, setDrawingCamera] = useState(camera);
  const width = size.width + 2 * OVERSCAN;
  const height = size.height + 2 * OVERSCAN;
  const { x, y } = projectToScreen(drawingCamera.centre, camera);
  const zoomDrift = camera.zoom - drawingCamera.zoom;
  const scale = 2 ** zoomDrift;

  const coversViewport =
    width * scale - 2 * Math.abs(x) >= size.width && height * scale - 2 * Math.abs(y) >= size.height;
  if (!coversViewport || Math.abs(zoomDrift) > MAX_ZOOM_DRIFT) setDrawingCamera(camera);

  const transform = [{ translateX: x }, { translateY: y }, { scale }];
  return (
    <View aria-hidden style={[createCentredStyle(width, height), styles.layer, { transform }]}>
      <LineDrawing lines={lines} camera={drawingCamera} width={width} height={height} />
    </View>
  );
});

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
