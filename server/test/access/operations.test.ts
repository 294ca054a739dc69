import type { Response } from 'supertest';
import { beforeAll, describe, expect, it } from 'vitest';
import type { Role } from '../../src/api.js';
import { sendRequest, type TestClient } from '../support/client.js';
import { createMemberClient } from '../support/organization.js';
import { CASE_FILES } from './load-cases.js';
import { ALL_ROLES, type MatrixRequest } from './matrix.js';
import {
  createDeactivatedClient,
  createMatrixOrganization,
  createUnlinkedConsultantClient,
  type MatrixOrganization,
  runWithModuleDisabled,
} from './organization-fixture.js';

/** The ids and file URLs in `value`, by dotted path. */
function listReferences(value: unknown, path: string[] = []): [string, string][] {
  if (typeof value === 'string')
    return /^(\/organizations\/.*)?[0-9a-f]{8}-[0-9a-f-]{27}$/.test(value) ? [[path.join('.'), value]] : [];
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => listReferences(child, [...path, key]));
}

for (const [fileName, { operations }] of CASE_FILES.filter(([, cases]) => cases.operations.length > 0)) {
  describe(fileName, () => {
    let organization: MatrixOrganization;
    let otherOrganization: MatrixOrganization;

    beforeAll(async () => {
      organization = await createMatrixOrganization();
      otherOrganization = await createMatrixOrganization();
    });

    // A refused member changes nothing, so the operations share one of each kind and role.
    const refusedClients: Record<string, Promise<TestClient>> = {};

    function sendAs(client: TestClient | undefined, { method, path, body, file }: MatrixRequest): Promise<Response> {
      const request = sendRequest(method, `/organizations/${organization.clients.admin.orgId}${path}`, client?.token);
      if (file) return request.attach('file', file.bytes, file.name);
      return request.send(method === 'put' ? { updatedAt: new Date().toISOString(), ...body } : body);
    }

    for (const {
      operationId,
      variant = '',
      allowedRoles,
      module,
      isUnitScoped,
      newIdPaths = [],
      prepareRequest,
    } of operations) {
      describe(`${operationId} ${variant}`, () => {
        const firstRole = allowedRoles[0]!;
        const restrictableRole = allowedRoles.find((role) => role !== 'admin');
        const prepareFor = (role: Role, target = organization) =>
          prepareRequest({ ...target, owner: target.clients[role] });
        // A refused request changes nothing, so the refusal tests share one.
        let refusedRequest: Promise<MatrixRequest> | undefined;
        const getRefusedRequest = () => (refusedRequest ??= prepareFor(firstRole));

        it.each(allowedRoles)('succeeds for %s', async (role) => {
          const response = await sendAs(organization.clients[role], await prepareFor(role));
          expect(response.status, response.text).toBeLessThan(300);
        });

        it.each(ALL_ROLES.filter((role) => !allowedRoles.includes(role)))('is refused for %s', async (role) => {
          const response = await sendAs(organization.clients[role], await getRefusedRequest());
          expect(response.status, response.text).toBeOneOf([403, 404]);
        });

        it('returns 401 without a token', async () => {
          expect((await sendAs(undefined, await getRefusedRequest())).status).toBe(401);
        });

        it.each([
          ['a member of another organization', async () => otherOrganization.clients[firstRole]],
          ['a deactivated member', () => createDeactivatedClient(organization.clients.admin, firstRole)],
          [
            'a consultant of an unlinked firm',
            () => createUnlinkedConsultantClient(organization.clients.admin, restrictableRole ?? 'safety'),
          ],
        ])('returns 404 for %s', async (name, createClient) => {
          const client = await (refusedClients[`${name} ${firstRole} ${restrictableRole}`] ??= createClient());
          expect((await sendAs(client, await getRefusedRequest())).status).toBe(404);
        });

        if (isUnitScoped && restrictableRole) {
          it('returns 404 outside the unit scope', async () => {
            const client = await createMemberClient(organization.clients.admin, restrictableRole, {
              unitScope: [organization.otherUnitId],
            });
            const response = await sendAs(client, await getRefusedRequest());
            expect(response.status, response.text).toBe(404);
          });
        }

        if (module) {
          it(`returns 403 while ${module} is disabled`, async () => {
            const client = organization.clients[firstRole];
            const request = await getRefusedRequest();
            const response = await runWithModuleDisabled(client.orgId, module, () => sendAs(client, request));
            expect(response.body).toMatchObject({ status: 403, code: 'module_disabled' });
          });
        }

        it("accepts none of another organization's ids in the body", async () => {
          const request = await getRefusedRequest();
          const references = listReferences(request.body).filter(([path]) => !newIdPaths.includes(path));
          const foreignIds = new Map(
            references.length > 0 ? listReferences((await prepareFor(firstRole, otherOrganization)).body) : [],
          );
          const acceptedPaths: string[] = [];
          for (const [path, id] of references) {
            const body = JSON.parse(JSON.stringify(request.body).replaceAll(id, foreignIds.get(path)!));
            const { status } = await sendAs(organization.clients[firstRole], { ...request, body });
            if (![404, 409, 422].includes(status)) acceptedPaths.push(`${path}: ${status}`);
          }
          expect(acceptedPaths).toEqual([]);
        });
      });
    }
  });
}
