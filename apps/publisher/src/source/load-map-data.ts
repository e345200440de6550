import { existsSync } from 'node:fs';
import path from 'node:path';
import type { Localized } from '@trails/content';
import { UserError } from '../cli/user-error';
import type { MapData } from '../map/map-data';
import { readMapData } from '../media/codecs';
import { diagnoseFile } from './content-reader';
import type { FileLoader } from './file-loader';
import { hasTranslation, type SourceMapData } from './model';
import type { YamlFile } from './read-yaml-file';
import type { GuideFile } from './schema';

function resolveMapFileOption(mapFile: string): string {
  const absolutePath = path.resolve(mapFile);
  if (!existsSync(absolutePath)) {
    throw new UserError(`There is no map file ${absolutePath}.`, { fix: 'Check its name.' });
  }
  const diagnosis = diagnoseFile(absolutePath, mapFile, 'mapData');
  if (diagnosis !== null) throw new UserError(diagnosis.message, { fix: diagnosis.fix });
  return absolutePath;
}

/** Loads `mapFile`, which can be anywhere, else the map data that guide.yaml names. */
export async function loadMapData(
  loader: FileLoader,
  { data: { map }, location }: YamlFile<GuideFile>,
  mapFile: string | undefined,
): Promise<SourceMapData | null> {
  let mapData: Promise<MapData> | undefined;
  const readOnce = (absolutePath: string) => (mapData ??= readMapData(absolutePath));
  const inspectMapData = async (absolutePath: string) => ({ credit: (await readOnce(absolutePath)).credit });

  const file =
    mapFile === undefined
      ? map?.data &&
        (await loader.loadFile(map.data, 'mapData', location.getChild('map', 'data'), inspectMapData))
      : await loader.inspectFile(resolveMapFileOption(mapFile), 'mapData', inspectMapData);
  if (!file) return null;

  // The credit in guide.yaml describes the data named there, so it yields to the one that `mapFile` declares.
  const configuredCredit: Localized = map?.credit ?? {};
  const declaredCredit = file.properties.credit;
  const usesDeclaredCredit =
    declaredCredit !== null && (mapFile !== undefined || !hasTranslation(configuredCredit));
  return {
    sha256: file.sha256,
    credit: usesDeclaredCredit ? { cy: declaredCredit, en: declaredCredit } : configuredCredit,
    read: () => readOnce(file.absolutePath),
  };
}
