import type { Schemas } from '../../api.js';
import { foldText } from '../../utils/text.js';

type Unit = Pick<Schemas['Unit'], 'id' | 'name' | 'pathIds'>;

/** Equal for texts that differ only in case, Turkish letters, or the spaces around a slash. */
export function toUnitKey(text: string): string {
  return foldText(text).replace(/ ?\/ ?/g, '/');
}

/** Translates between units and their text in a spreadsheet: a name, or a path such as `Gebze / Depo`. */
export class UnitDirectory {
  private readonly unitsById: Map<string, Unit>;
  private readonly idsByKey = new Map<string, string[]>();

  constructor(units: Unit[]) {
    this.unitsById = new Map(units.map((unit) => [unit.id, unit]));
    for (const { id } of units) {
      for (const key of this.listLabels(id).map(toUnitKey)) {
        this.idsByKey.set(key, [...(this.idsByKey.get(key) ?? []), id]);
      }
    }
  }

  /** The units that `text` can mean. */
  listMatchingIds(text: string): string[] {
    return this.idsByKey.get(toUnitKey(text)) ?? [];
  }

  /** The shortest text that means only this unit. */
  findLabel(unitId: string | null): string | null {
    if (!unitId) return null;
    const labels = this.listLabels(unitId);
    return labels.find((label) => this.listMatchingIds(label).length === 1) ?? labels[0] ?? null;
  }

  /** `Depo`, `Gebze / Depo`, `/ Gebze / Depo`. The last tells a root unit from a namesake below another root. */
  private listLabels(unitId: string): string[] {
    const pathIds = this.unitsById.get(unitId)?.pathIds ?? [];
    const names = ['', ...pathIds.flatMap((id) => this.unitsById.get(id)?.name ?? [])];
    return names.map((_name, index) => names.slice(index).join(' / ').trim()).reverse();
  }
}
