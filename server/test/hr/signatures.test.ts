import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { calculateContentHash } from '../../src/modules/signatures/service.js';
import { configureModule } from '../organization/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient } from '../support/organization.js';
import { clock } from '../support/test-server.js';
import {
  approveRequest,
  createHireRequest,
  createOfferRequest,
  createTerminationRequest,
  rejectRequest,
  setApprovers,
} from './factories.js';

const PDF_BYTES = readFileSync(new URL('../../dev/demo/files/document.pdf', import.meta.url));
const INVALID_SIGNATURE = { status: 422, errors: [{ code: 'signature_invalid' }] };

async function createSigningAdmin(module: 'approvals' | 'hr' = 'approvals'): Promise<TestClient> {
  const admin = await createAdminClient();
  await configureModule(admin, module, { requiresSignature: true }).expect(200);
  return admin;
}

describe('the signature setting', () => {
  const requestFactories = {
    hire: createHireRequest,
    termination: createTerminationRequest,
    offer: createOfferRequest,
  };

  it.each([
    ['approvals', 'hire', 422],
    ['approvals', 'termination', 422],
    ['approvals', 'offer', 200],
    ['hr', 'hire', 200],
    ['hr', 'offer', 422],
  ] as const)('of module %s answers an unsigned %s approval with %d', async (module, kind, expectedStatus) => {
    const admin = await createSigningAdmin(module);

    expect((await approveRequest(admin, await requestFactories[kind](admin))).status).toBe(expectedStatus);
  });

  it('does not apply to a rejection', async () => {
    const admin = await createSigningAdmin();

    expect((await rejectRequest(admin, await createTerminationRequest(admin))).status).toBe(200);
  });
});

describe('a signature', () => {
  it('is stored with signer, time and content hash', async () => {
    const admin = await createSigningAdmin();
    const url = await admin.uploadFile();
    clock.setNow('2031-01-10T08:55:00.000Z');

    const response = await approveRequest(admin, await createTerminationRequest(admin), url);

    expect(response.body.approvedSteps[0].signature).toEqual({
      url,
      signerId: admin.userId,
      signedAt: '2031-01-10T08:55:00.000Z',
      contentHash: expect.stringMatching(/^[0-9a-f]{64}$/),
    });
  });

  it('stays downloadable after the next step is signed', async () => {
    const admin = await createSigningAdmin();
    const ops = await createMemberClient(admin, 'ops');
    await setApprovers(admin, 'termination', [ops, admin]);
    const request = await createTerminationRequest(admin);
    const firstUrl = await ops.uploadFile();
    await approveRequest(ops, request, firstUrl);

    await approveRequest(admin, request, await admin.uploadFile()).expect(200);

    expect((await admin.downloadFile(firstUrl)).status).toBe(200);
  });

  it('cannot be reused for another request', async () => {
    const admin = await createSigningAdmin();
    const url = await admin.uploadFile();
    await approveRequest(admin, await createTerminationRequest(admin), url);

    expect((await approveRequest(admin, await createTerminationRequest(admin), url)).body).toMatchObject(
      INVALID_SIGNATURE,
    );
  });

  it("cannot be another user's upload", async () => {
    const admin = await createSigningAdmin();
    const url = await (await createMemberClient(admin, 'hr')).uploadFile();

    expect((await approveRequest(admin, await createTerminationRequest(admin), url)).body).toMatchObject(
      INVALID_SIGNATURE,
    );
  });

  it('cannot be a PDF', async () => {
    const admin = await createSigningAdmin();
    const url = await admin.uploadFile(PDF_BYTES, 'signature.pdf');

    expect((await approveRequest(admin, await createTerminationRequest(admin), url)).body).toMatchObject(
      INVALID_SIGNATURE,
    );
  });
});

describe('the content hash', () => {
  it('is independent of key order', () => {
    expect(calculateContentHash({ terms: { salary: 1, basis: 'net' }, id: 'a' })).toBe(
      calculateContentHash({ id: 'a', terms: { basis: 'net', salary: 1 } }),
    );
  });

  it('depends on nested values', () => {
    expect(calculateContentHash({ terms: { salary: 1 } })).not.toBe(calculateContentHash({ terms: { salary: 2 } }));
  });
});
