import { LANGUAGES, type Localized } from '@trails/content';
import { isMap, isNode, isSeq, YAMLMap, YAMLSeq, type Document, type Node } from 'yaml';
import { listChangedFields, type TrailPoint } from '../merge/trail-point';
import type { PointImage } from '../point-values';
import { removeContentHash } from './media-name';

// Nodes are edited in place, and only where a value has changed, so that the file keeps its comments.

/** Sets the translations of `parent[key]` that differ between `stored` and `translations`. */
export function setTranslations(
  document: Document,
  parent: YAMLMap | Document,
  key: string,
  translations: Localized,
  stored: Localized = {},
): void {
  const changedLanguages = LANGUAGES.filter((language) => translations[language] !== stored[language]);
  if (changedLanguages.length === 0) return;
  const node = parent.get(key, true);
  if (isMap(node)) {
    for (const language of changedLanguages) node.set(language, translations[language] ?? '');
  } else {
    parent.set(
      key,
      copyComments(node, document.createNode({ cy: translations.cy ?? '', en: translations.en ?? '' })),
    );
  }
}

function copyComments<Target extends Node>(source: unknown, target: Target): Target {
  return isNode(source)
    ? Object.assign(target, { comment: source.comment, commentBefore: source.commentBefore })
    : target;
}

/** Returns the list `parent[key]` in block style, creating it if the key is missing or blank. */
function ensureList(parent: YAMLMap | Document, key: string): YAMLSeq {
  const node = parent.get(key, true);
  const list = isSeq(node) ? node : copyComments(node, new YAMLSeq());
  list.flow = false;
  parent.set(key, list);
  return list;
}

function getOrCreateMap(node: unknown): YAMLMap {
  return isMap(node) ? node : new YAMLMap();
}

function setImages(
  document: Document,
  pointNode: YAMLMap,
  images: PointImage[],
  storedImages: PointImage[],
): void {
  const list = ensureList(pointNode, 'images');
  const storedNodes = list.items.filter(isMap);
  list.items = images.map((image) => {
    const name = removeContentHash(image.file);
    const storedImage = storedImages.find(({ file }) => removeContentHash(file) === name);
    const node = getOrCreateMap(
      storedNodes.find((storedNode) => storedNode.get('file') === storedImage?.file),
    );
    // An image that is stored as an alias has no node of its own, so every value is written.
    const stored = node.has('file') ? storedImage : undefined;
    node.set('file', image.file);
    setTranslations(document, node, 'alt', image.alt, stored?.alt);
    const { cy, en } = image.credit;
    if (cy && cy === en && !isMap(node.get('credit'))) node.set('credit', cy);
    else setTranslations(document, node, 'credit', image.credit, stored?.credit);
    return node;
  });
}

function editPoint(document: Document, node: YAMLMap, point: TrailPoint): void {
  const { values, storedValues = {} } = point;
  const changedFields = listChangedFields(point);
  const setField = (key: 'title' | 'audio' | 'directions') => {
    const [translations = {}, stored] = [values, storedValues].map((source) => ({
      cy: source[`${key}.cy`],
      en: source[`${key}.en`],
    }));
    setTranslations(document, node, key, translations, stored);
  };

  if (!point.storedValues) node.set('id', point.id);
  setField('title');
  if (values.position && changedFields.includes('position')) {
    node.set('lat', String(values.position.lat));
    node.set('lng', String(values.position.lng));
  }
  if (changedFields.includes('radiusM')) node.set('radiusM', String(values.radiusM));
  if (values.images && changedFields.includes('images'))
    setImages(document, node, values.images, storedValues.images ?? []);
  setField('audio');
  setField('directions');
}

/** Makes the `points` list of a trail.yaml document match `points`. */
export function setPoints(document: Document, points: TrailPoint[]): void {
  const list = ensureList(document, 'points');
  const storedNodes = list.items;
  list.items = points.map((point, index) => {
    const node = getOrCreateMap(storedNodes[point.storedIndex ?? -1]);
    if (index === 0 || !point.storedValues) node.spaceBefore = index > 0;
    editPoint(document, node, point);
    return node;
  });

  // The parser attaches a comment above the first point to the list. It must move with that point.
  const [firstStoredNode] = storedNodes;
  if (isMap(firstStoredNode) && list.items.indexOf(firstStoredNode) > 0) {
    firstStoredNode.commentBefore = [list.commentBefore, firstStoredNode.commentBefore]
      .filter(Boolean)
      .join('\n');
    firstStoredNode.spaceBefore = true;
    list.commentBefore = undefined;
  }
}
