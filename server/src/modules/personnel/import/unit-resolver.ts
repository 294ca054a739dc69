import { randomUUID } from 'node:crypto';
import type { ErrorCode } from '../../../api.js';
import { toUnitKey, type UnitDirectory } from '../unit-directory.js';

const MAX_MISSING_UNIT_COUNT = 200;
const PATH_PATTERN = /^(.+) \/ (.+)$/;

/** What becomes of a row whose unit does not exist. */
export type MissingUnitPolicy = 'create' | 'omit' | 'refuse';

export interface MissingUnit {
  id: string;
  /** As the file has it. */
  text: string;
  name: string;
  parentId?: string;
}

/** Finds the unit of each row, and collects those that do not exist. */
export class UnitResolver {
  private readonly missingUnitsByKey = new Map<string, MissingUnit>();

  constructor(
    private readonly directory: UnitDirectory,
    private readonly policy: MissingUnitPolicy,
  ) {}

  /** A parent precedes the units below it. */
  listMissingUnits(): MissingUnit[] {
    return [...this.missingUnitsByKey.values()]
      .map((unit) => this.attachToMissingParent(unit))
      .sort((first, second) => first.text.split('/').length - second.text.split('/').length);
  }

  /** Has neither property if the unit is omitted. Among units of one name, a person stays in their current one. */
  resolveUnit(text: string, currentUnitId: string | null | undefined): { unitId?: string; code?: ErrorCode } {
    const matchingIds = this.directory.listMatchingIds(text);
    if (currentUnitId && matchingIds.includes(currentUnitId)) return { unitId: currentUnitId };
    if (matchingIds.length > 1) return { code: 'import_unit_ambiguous' };
    if (matchingIds.length === 1) return { unitId: matchingIds[0] };

    const missingUnit = this.addMissingUnit(text);
    if (this.policy === 'omit') return {};
    if (this.policy === 'refuse') return { code: 'import_unit_missing' };
    return missingUnit ? { unitId: missingUnit.id } : { code: 'import_too_many_units' };
  }

  private addMissingUnit(text: string): MissingUnit | undefined {
    const key = toUnitKey(text);
    if (!this.missingUnitsByKey.has(key) && this.missingUnitsByKey.size < MAX_MISSING_UNIT_COUNT) {
      this.missingUnitsByKey.set(key, { id: randomUUID(), text, ...this.splitPath(text) });
    }
    return this.missingUnitsByKey.get(key);
  }

  /** Runs after all rows are resolved, because the parent can be in a later row. */
  private attachToMissingParent(unit: MissingUnit): MissingUnit {
    const [, parentText, name] = PATH_PATTERN.exec(unit.text) ?? [];
    const parent = parentText && this.missingUnitsByKey.get(toUnitKey(parentText));
    return name && parent ? { ...unit, name, parentId: parent.id } : unit;
  }

  /** `Gebze / Depo` is Depo below Gebze if that unit exists. Any other text is the name of a top-level unit. */
  private splitPath(text: string): Pick<MissingUnit, 'name' | 'parentId'> {
    const [, parentText, name] = PATH_PATTERN.exec(text) ?? [];
    const parentIds = parentText ? this.directory.listMatchingIds(parentText) : [];
    return name && parentIds.length === 1 ? { name, parentId: parentIds[0] } : { name: text.replace(/^\/ /, '') };
  }
}
