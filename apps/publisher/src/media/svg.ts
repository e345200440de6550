const REFERENCE_PATTERNS = [
  // href on any element but a hyperlink.
  /<(?!a\s)[^<>]*?[\s:]href\s*=\s*["']\s*([^"']+)/gi,
  /url\([\s"']*(?:&quot;)?([^\s"'()]+)/gi,
  /@import\s*["']([^"']+)/gi,
  /<!ENTITY\s[^<>"']*\s(?:SYSTEM|PUBLIC)\s+["']([^"']+)/g,
];

/**
 * Returns the first file or URL that `svg` references. The renderer never loads one, because it receives a
 * buffer with no base URL, so the image would silently lack that part.
 */
export function findExternalReference(svg: string): string | undefined {
  return REFERENCE_PATTERNS.flatMap((pattern) =>
    Array.from(svg.matchAll(pattern), (match) => match[1] ?? ''),
  ).find((reference) => !/^(#|data:)/i.test(reference));
}

export function hasTextElement(svg: string): boolean {
  return /<(\w+:)?text[\s>]/.test(svg);
}
