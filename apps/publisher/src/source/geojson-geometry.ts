import * as z from 'zod';

/** Returns the schema of a GeoJSON geometry whose positions `positionSchema` parses. */
export function createGeometrySchema<Vertex>(positionSchema: z.ZodType<Vertex>) {
  const lineSchema = z.array(positionSchema);
  const polygonSchema = z.array(lineSchema);
  const simpleGeometrySchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('Point'), coordinates: positionSchema }),
    z.object({ type: z.literal('MultiPoint'), coordinates: lineSchema }),
    z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
    z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineSchema) }),
    z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema) }),
  ]);
  return z.discriminatedUnion('type', [
    simpleGeometrySchema,
    z.object({ type: z.literal('GeometryCollection'), geometries: z.array(simpleGeometrySchema) }),
  ]);
}
