/**
 * Finds the keys that contain a substring. One native `indexOf` over the joined
 * keys is much faster than a call per key.
 */
export class SubstringFinder {
  private readonly joinedKeys: string;
  private readonly endOffsets: number[];

  /** No key may contain a line break. */
  constructor(keys: string[]) {
    let offset = 0;
    this.joinedKeys = keys.join('\n');
    this.endOffsets = keys.map(key => (offset += key.length + 1));
  }

  /** The ascending indexes of the keys that contain any of the non-empty `substrings`. */
  findIndexes(substrings: string[]): Uint32Array {
    const indexes = new Set<number>();
    for (const substring of substrings) {
      let index = 0;
      let offset = this.joinedKeys.indexOf(substring);
      while (offset !== -1) {
        while (this.endOffsets[index] <= offset) {
          index++;
        }
        indexes.add(index);
        offset = this.joinedKeys.indexOf(substring, this.endOffsets[index]);
      }
    }
    return new Uint32Array([...indexes]).sort();
  }
}
