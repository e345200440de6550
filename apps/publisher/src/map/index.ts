export { calculateMapBounds } from './bounds';
export { findUncoveredPositions, type MapData } from './map-data';
export { readMapData } from './data/read-map-data';
export { renderMap, type RenderMapOptions } from './render-map';
export { MAP_STYLE_VERSION } from './style';
