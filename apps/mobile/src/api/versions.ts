interface Versioned {
  id: string;
  version: number;
}

/** Returns the copy with the higher version, whether it came by event or by response. */
export function pickNewer<Entity extends Versioned>(cached: Entity | undefined, incoming: Entity): Entity {
  return cached && cached.version > incoming.version ? cached : incoming;
}

/** Replaces the item with the same ID unless it is newer, or appends `incoming`. Mutates `items`. */
export function upsertNewer<Entity extends Versioned>(items: Entity[], incoming: Entity): void {
  const index = items.findIndex((item) => item.id === incoming.id);
  if (index < 0) items.push(incoming);
  else items[index] = pickNewer(items[index], incoming);
}
