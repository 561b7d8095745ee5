import type { Instant } from "@/lib/time";

import { isRecordType, type RecordOf, type RecordType } from "./schemas";
import { keyOf, type Version } from "./versions";

/** Every live record, by type and id. A table is replaced when it changes and never edited in place. */
export type Tables = { readonly [Type in RecordType]: ReadonlyMap<string, RecordOf<Type>> };

/** When each deleted record went, by `keyOf`. */
export type Deletions = Map<string, Instant>;

export function withVersions(tables: Tables, versions: readonly Version[]): Tables {
  const changed: Partial<Record<RecordType, Map<string, object>>> = {};
  for (const { type, id, data } of versions) {
    if (!isRecordType(type)) continue;
    const table = (changed[type] ??= new Map<string, object>(tables[type]));
    if (data) table.set(id, data);
    else table.delete(id);
  }
  return { ...tables, ...changed } as Tables;
}

export function versionIn(
  tables: Tables,
  deletions: Deletions,
  type: RecordType,
  id: string,
): Version | undefined {
  const data = tables[type].get(id) ?? null;
  const updatedAt = data?.updatedAt ?? deletions.get(keyOf({ type, id }));
  return updatedAt === undefined ? undefined : { type, id, updatedAt, data };
}

/** A selector that is worked out again only when one of the tables that it names has changed. */
export function derived<Type extends RecordType, Value>(
  types: readonly Type[],
  compute: (tables: Pick<Tables, Type>) => Value,
): (tables: Pick<Tables, Type>) => Value {
  let last: { inputs: unknown[]; value: Value } | undefined;
  return (tables) => {
    if (!last || types.some((type, index) => tables[type] !== last?.inputs[index])) {
      last = { inputs: types.map((type) => tables[type]), value: compute(tables) };
    }
    return last.value;
  };
}
