import { beforeAll, describe, expect, it } from 'vitest';
import type { Role } from '../../src/api.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient } from '../support/organization.js';
import { CASE_FILES } from './load-cases.js';
import { ALL_ROLES } from './matrix.js';
import {
  createClientPerRole,
  createMatrixOrganization,
  type MatrixOrganization,
  runWithModuleDisabled,
} from './organization-fixture.js';

for (const [fileName, { feed }] of CASE_FILES.filter(([, cases]) => cases.feed.length > 0)) {
  describe(fileName, () => {
    let organization: MatrixOrganization;
    let readers: Record<'unscoped' | 'inScope' | 'outOfScope' | 'otherOrganization', Record<Role, TestClient>>;

    beforeAll(async () => {
      organization = await createMatrixOrganization();
      const { admin } = organization.clients;
      readers = {
        unscoped: await createClientPerRole(admin),
        inScope: await createClientPerRole(admin, [organization.unitId]),
        outOfScope: await createClientPerRole(admin, [organization.otherUnitId]),
        otherOrganization: await createClientPerRole(await createAdminClient()),
      };
    });

    for (const { recordType, variant = '', readerRoles, module, isUnitScoped, createRecord } of feed) {
      describe(`${recordType} ${variant}`, () => {
        const firstRole = readerRoles[0] ?? 'admin';
        const restrictableRole = readerRoles.find((role) => role !== 'admin');
        let id: string;
        let fileUrls: string[];

        async function findInFeed(client: TestClient): Promise<object | undefined> {
          const records: { id: string }[] = await client.listRecords(recordType);
          return records.find((record) => record.id === id);
        }

        /** The distinct outcomes of reading the record and downloading each of its files. */
        async function listReadOutcomes(client: TestClient): Promise<boolean[]> {
          const downloads = await Promise.all(fileUrls.map((url) => client.downloadFile(url)));
          return [...new Set([(await findInFeed(client)) !== undefined, ...downloads.map((response) => response.ok)])];
        }

        beforeAll(async () => {
          ({ id } = await createRecord({ ...organization, owner: organization.clients[firstRole] }));
          const recordText = JSON.stringify((await findInFeed(readers.unscoped[firstRole])) ?? null);
          fileUrls = recordText.match(/\/organizations\/[\w-]+\/files\/[\w-]+/g) ?? [];
        });

        it.each(readerRoles)('reaches %s', async (role) => {
          expect(await listReadOutcomes(readers.unscoped[role])).toEqual([true]);
        });

        it.each(ALL_ROLES.filter((role) => !readerRoles.includes(role)))('is hidden from %s', async (role) => {
          expect(await listReadOutcomes(readers.unscoped[role])).toEqual([false]);
        });

        it('is hidden from another organization', async () => {
          expect(await listReadOutcomes(readers.otherOrganization[firstRole])).toEqual([false]);
        });

        if (restrictableRole) {
          it('reaches a reader with the unit in scope', async () => {
            expect(await listReadOutcomes(readers.inScope[restrictableRole])).toEqual([true]);
          });

          it(`${isUnitScoped ? 'is hidden from' : 'reaches'} a reader scoped to another unit`, async () => {
            expect(await listReadOutcomes(readers.outOfScope[restrictableRole])).toEqual([!isUnitScoped]);
          });
        }

        if (module) {
          it(`is hidden while ${module} is disabled`, async () => {
            const client = readers.unscoped[firstRole];
            expect(await runWithModuleDisabled(client.orgId, module, () => listReadOutcomes(client))).toEqual([false]);
          });
        }
      });
    }
  });
}
