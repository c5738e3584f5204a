/** Ids filed under keys, in the order of filing. */
export class IdIndex {
  private readonly idsByKey = new Map<string, Set<string>>();

  add(key: string, id: string): void {
    this.idsByKey.set(
      key,
      (this.idsByKey.get(key) ?? new Set<string>()).add(id),
    );
  }

  get(key: string): string[] {
    return [...(this.idsByKey.get(key) ?? [])];
  }
}
