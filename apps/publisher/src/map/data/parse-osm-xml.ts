import { createReadStream } from 'node:fs';
import { boundsSchema, type Bounds, type Position } from '@trails/content';
import { SaxesParser } from 'saxes';
import { UserError } from '../../cli/user-error';
import type { Tags } from './classify-tags';

/** A node's id, or its position where the file inlines it, as Overpass does for `out geom`. */
export type NodeReference = number | Position;

export interface OsmMember {
  wayId: number;
  isInner: boolean;
  /** Empty unless the file inlines the way's geometry. */
  nodes: NodeReference[];
}

export interface OsmElement {
  type: 'node' | 'way' | 'relation';
  id: number;
  tags: Tags | null;
  position: Position | null;
  nodes: NodeReference[];
  members: OsmMember[];
}

export interface OsmListener {
  onElement(element: OsmElement): void;
  onBounds(bounds: Bounds): void;
}

type Attributes = Partial<Record<string, string>>;

function parsePosition({ lat, lon }: Attributes): Position | null {
  const position = { lat: Number(lat), lng: Number(lon) };
  return Math.abs(position.lat) <= 90 && Math.abs(position.lng) <= 180 ? position : null;
}

function parseBounds({ maxlat, minlat, maxlon, minlon }: Attributes): Bounds | undefined {
  return boundsSchema.safeParse({
    n: Number(maxlat),
    s: Number(minlat),
    e: Number(maxlon),
    w: Number(minlon),
  }).data;
}

function addChild(element: OsmElement, name: string, attributes: Attributes): void {
  if (name === 'nd') {
    const parent = element.members.at(-1) ?? element;
    parent.nodes.push(parsePosition(attributes) ?? Number(attributes.ref));
  } else if (name === 'tag' && attributes.k) {
    element.tags ??= {};
    element.tags[attributes.k] = attributes.v;
  } else if (name === 'member' && attributes.type === 'way') {
    element.members.push({ wayId: Number(attributes.ref), isInner: attributes.role === 'inner', nodes: [] });
  }
}

/** Streams an OpenStreetMap XML file to `listener`, in file order. */
export async function parseOsmXml(filePath: string, listener: OsmListener): Promise<void> {
  const parser = new SaxesParser();
  let element: OsmElement | null = null;

  parser.on('error', (error) => {
    throw new UserError(
      `${filePath} is not complete OpenStreetMap XML (line ${error.message}). Export the map data again.`,
    );
  });
  parser.on('opentag', ({ name, attributes }) => {
    if (element) {
      addChild(element, name, attributes);
    } else if (name === 'bounds') {
      const bounds = parseBounds(attributes);
      if (bounds) listener.onBounds(bounds);
    } else if (name === 'node' || name === 'way' || name === 'relation') {
      // JOSM keeps deleted elements in the file.
      if (attributes.action === 'delete') return;
      const position = parsePosition(attributes);
      element = { type: name, id: Number(attributes.id), tags: null, position, nodes: [], members: [] };
    }
  });
  parser.on('closetag', ({ name }) => {
    if (name !== element?.type) return;
    listener.onElement(element);
    element = null;
  });

  for await (const chunk of createReadStream(filePath, 'utf8')) parser.write(chunk);
  parser.close();
}
