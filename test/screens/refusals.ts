import { fireEvent, screen } from '@testing-library/react-native';
import { syncFeature } from '@/app/sync/manifest';
import { buildPpeDistribution } from '@/models/ppeIssues';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { FeatureManifest } from '@/types/features';
import type { Failure } from '../support/fakeServer';
import { renderScreen } from '../support/renderScreen';
import type { TestPhone } from '../support/testPhone';

export const NOT_FOUND: Failure = { status: 404, code: 'not_found' };

export function buildDistribution(personIds: string[]): WriteRequest {
  return buildPpeDistribution({ personIds, item: 'Welding mask', issuedAt: '2026-03-02' });
}

/** Has the server answer `request` with `failure`, then opens the Sync screen. */
export async function renderRefusedCommand(
  phone: TestPhone,
  feature: FeatureManifest,
  request: WriteRequest,
  failure: Failure,
): Promise<void> {
  await phone.setOnline(false);
  await phone.queueWrite(request);
  phone.server.failOnce(/^POST/, failure);
  await phone.setOnline(true);
  renderScreen(phone, { ...feature, ...syncFeature }, 'Sync');
}

export async function pressButton(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}
