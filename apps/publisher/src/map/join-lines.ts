interface JoinOptions<Vertex> {
  /** Returns a key that is equal for vertices at the same position. */
  getKey(vertex: Vertex): string;
  /** If false, a line is only appended in its own direction. */
  canReverse: boolean;
}

/** Joins the `lines` that share an end vertex into longer lines, in linear time. */
export function joinLines<Vertex>(
  lines: Vertex[][],
  { getKey, canReverse }: JoinOptions<Vertex>,
): Vertex[][] {
  function getKeyAt(line: Vertex[], index: number): string {
    const vertex = line.at(index);
    return vertex === undefined ? '' : getKey(vertex);
  }

  const unusedLines = new Set(lines.filter((line) => line.length > 1));
  const linesByEndKey = new Map<string, Set<Vertex[]>>();
  for (const line of unusedLines) {
    for (const key of [getKeyAt(line, 0), getKeyAt(line, -1)]) {
      linesByEndKey.set(key, (linesByEndKey.get(key) ?? new Set<Vertex[]>()).add(line));
    }
  }

  /** Appends unused lines to `chain`. Unless `canReverse`, each must meet it with its vertex at `joinIndex`. */
  function extendChain(chain: Vertex[], joinIndex: 0 | -1): void {
    while (getKeyAt(chain, -1) !== getKeyAt(chain, 0)) {
      const endKey = getKeyAt(chain, -1);
      const next = [...(linesByEndKey.get(endKey) ?? [])].find(
        (line) => unusedLines.has(line) && (canReverse || getKeyAt(line, joinIndex) === endKey),
      );
      if (!next) return;
      unusedLines.delete(next);
      const oriented = getKeyAt(next, 0) === endKey ? next : next.toReversed();
      for (const vertex of oriented.slice(1)) chain.push(vertex);
    }
  }

  const chains: Vertex[][] = [];
  for (const line of unusedLines) {
    unusedLines.delete(line);
    const chain = [...line];
    extendChain(chain, 0);
    extendChain(chain.reverse(), -1);
    chains.push(chain.reverse());
  }
  return chains;
}
