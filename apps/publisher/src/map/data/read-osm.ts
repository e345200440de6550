import { isDeepStrictEqual } from 'node:util';
import { calculateExtent, type Position } from '@trails/content';
import {
  OPENSTREETMAP_CREDIT,
  type AreaFeature,
  type AreaKind,
  type FeatureAttributes,
  type LineFeature,
  type ParsedMapData,
  type PointFeature,
} from '../map-data';
import { assembleRings } from './assemble-rings';
import { classifyArea, classifyLine, classifyPoint } from './classify-tags';
import { parseOsmXml, type NodeReference, type OsmElement, type OsmMember } from './parse-osm-xml';

/** Collects elements, and resolves their references at the end: Overpass writes ways before their nodes. */
class OsmCollector {
  private readonly positionsByNodeId = new Map<number, Position>();
  private readonly nodesByWayId = new Map<number, NodeReference[]>();
  private readonly lines: LineFeature<NodeReference>[] = [];
  private readonly simpleAreas: AreaFeature<NodeReference>[] = [];
  private readonly multipolygons: (FeatureAttributes<AreaKind> & { members: OsmMember[] })[] = [];
  readonly points: PointFeature[] = [];

  addNode({ id, position, tags }: OsmElement): void {
    if (!position) return;
    this.positionsByNodeId.set(id, position);
    const point = tags && classifyPoint(tags);
    if (point) this.points.push({ ...point, vertex: position });
  }

  addWay({ id, nodes, tags }: OsmElement): void {
    this.nodesByWayId.set(id, nodes);
    if (!tags) return;
    const isClosed = isDeepStrictEqual(nodes[0], nodes.at(-1));
    const line = classifyLine(tags);
    // A closed highway is a loop, unless `area=yes` prevented its classification as a line.
    const area = isClosed && !(line && tags.highway) ? classifyArea(tags) : null;
    if (line) this.lines.push({ ...line, vertices: nodes });
    if (area) this.simpleAreas.push({ ...area, rings: [nodes] });
  }

  addRelation({ members, tags }: OsmElement): void {
    const area = tags?.type === 'multipolygon' && classifyArea(tags);
    if (area) this.multipolygons.push({ ...area, members });
  }

  resolveLines(): LineFeature[] {
    return this.lines.flatMap((line) =>
      this.resolveNodes(line.vertices).map((vertices) => ({ ...line, vertices })),
    );
  }

  resolveAreas(): AreaFeature[] {
    const simpleAreas = this.simpleAreas.map((area) => ({
      ...area,
      rings: area.rings.map((ring) => this.resolveNodes(ring).flat()),
    }));
    const multipolygons = this.multipolygons.map(({ members, ...attributes }) => {
      const outerRings = this.resolveRings(members.filter((member) => !member.isInner));
      const innerRings = this.resolveRings(members.filter((member) => member.isInner));
      return { ...attributes, rings: outerRings.length > 0 ? [...outerRings, ...innerRings] : [] };
    });
    return [...simpleAreas, ...multipolygons].filter((area) => area.rings.some((ring) => ring.length > 2));
  }

  private resolveRings(members: OsmMember[]): Position[][] {
    const ways = members.flatMap(({ wayId, nodes }) =>
      this.resolveNodes(this.nodesByWayId.get(wayId) ?? nodes),
    );
    return assembleRings(ways);
  }

  /** Returns the positions of `nodes`, split into parts wherever a clipped extract omits a node. */
  private resolveNodes(nodes: NodeReference[]): Position[][] {
    const parts: Position[][] = [[]];
    for (const node of nodes) {
      const position = typeof node === 'number' ? this.positionsByNodeId.get(node) : node;
      if (position) parts.at(-1)?.push(position);
      else parts.push([]);
    }
    return parts.filter((part) => part.length > 1);
  }
}

export async function readOsm(filePath: string): Promise<ParsedMapData> {
  const collector = new OsmCollector();
  const boundsCorners: Position[] = [];

  await parseOsmXml(filePath, {
    onBounds: ({ n, s, e, w }) => boundsCorners.push({ lat: n, lng: e }, { lat: s, lng: w }),
    onElement(element) {
      if (element.type === 'node') collector.addNode(element);
      else if (element.type === 'way') collector.addWay(element);
      else collector.addRelation(element);
    },
  });

  return {
    areas: collector.resolveAreas(),
    lines: collector.resolveLines(),
    points: collector.points,
    extent: boundsCorners.length > 0 ? calculateExtent(boundsCorners) : null,
    credit: OPENSTREETMAP_CREDIT,
  };
}
