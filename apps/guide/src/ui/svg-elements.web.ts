/** The browser's own elements, which keep react-native-svg out of the first screen's bundle. */
export const SVG_ELEMENTS = {
  svg: 'svg',
  circle: 'circle',
  ellipse: 'ellipse',
  line: 'line',
  path: 'path',
  polygon: 'polygon',
  polyline: 'polyline',
  rect: 'rect',
};
