import { calculateSha256 } from '../../media/hash';
import { listFields, type ImportedPoint } from '../point-values';

const HASH_LENGTH = 16;

export function hashValue(value: unknown): string {
  return calculateSha256(JSON.stringify(value)).slice(0, HASH_LENGTH);
}

export function hashCells({ values, reference }: ImportedPoint): Record<string, string> {
  const hashes = Object.fromEntries(listFields(values).map((field) => [field, hashValue(values[field])]));
  return reference ? { ...hashes, reference: hashValue(reference) } : hashes;
}
