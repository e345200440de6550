// The functions that need sharp, music-metadata, the MP3 encoder or fontkit. Each imports its module on first
// use, so that a publish whose results are cached loads none of those libraries.

function loadOnDemand<Arguments extends unknown[], Result>(
  loadFunction: () => Promise<(...callArguments: Arguments) => Promise<Result>>,
): (...callArguments: Arguments) => Promise<Result> {
  return async (...callArguments) => (await loadFunction())(...callArguments);
}

export const inspectImage = loadOnDemand(async () => (await import('./inspect-image')).inspectImage);
export const inspectAudio = loadOnDemand(async () => (await import('./inspect-audio')).inspectAudio);
export const encodePicture = loadOnDemand(async () => (await import('./encode-image')).encodePicture);
export const encodeFrame = loadOnDemand(async () => (await import('./encode-image')).encodeFrame);
export const encodeMapImage = loadOnDemand(async () => (await import('./encode-image')).encodeMapImage);
export const convertWavToMp3 = loadOnDemand(async () => (await import('./mp3')).convertWavToMp3);
export const readMapData = loadOnDemand(async () => (await import('../map/data/read-map-data')).readMapData);
export const renderMap = loadOnDemand(async () => (await import('../map/render-map')).renderMap);
