import { z } from 'zod/v3';
import { guideSchema, trailSchema, type Manifest, type Trail } from './manifest';
import { applyDefault, formatIssues } from './schema-helpers';

const envelopeSchema = z.object({
  version: z.number().int().gte(0),
  publishedAt: applyDefault(z.string(), null),
  guide: z.optional(z.unknown()),
  trails: z.array(z.unknown()),
});

export interface ParsedManifest {
  manifest: Manifest;
  /** One message for each invalid part that was omitted from `manifest`. */
  problems: string[];
}

/**
 * Validates the parsed JSON of `manifest.json`. An invalid trail or `guide` object is omitted and
 * reported in `problems`. Throws if `json` has no `version` and `trails`.
 */
export function parseManifest(json: unknown): ParsedManifest {
  const envelope = envelopeSchema.safeParse(json);
  if (!envelope.success) throw new Error(`Invalid manifest: ${formatIssues(envelope.error)}`);

  const { version, publishedAt } = envelope.data;
  const addVersion = (value: unknown) => Object.assign({}, value, { contentVersion: version });
  const problems: string[] = [];

  const guideResult = guideSchema.safeParse(addVersion(envelope.data.guide));
  if (!guideResult.success) problems.push(`guide: ${formatIssues(guideResult.error)}`);
  const guide = guideResult.data ?? guideSchema.parse(addVersion({}));

  const trailsById = new Map<string, Trail>();
  envelope.data.trails.forEach((value, index) => {
    const result = trailSchema.safeParse(addVersion(value));
    if (!result.success) problems.push(`trails[${index}]: ${formatIssues(result.error)}`);
    else if (trailsById.has(result.data.id))
      problems.push(`trails[${index}]: duplicate id ${result.data.id}`);
    else trailsById.set(result.data.id, result.data);
  });

  return { manifest: { version, publishedAt, guide, trails: [...trailsById.values()] }, problems };
}
