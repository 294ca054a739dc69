import { translateKey as t } from '@/locales/i18n';
import type { Phone } from './phone';

const POINT_COUNT = 24;

/** Draws a wavy line across the signature pad. */
export async function drawSignature({ page }: Phone): Promise<void> {
  const pad = page.getByRole('img', { name: t('signature.pad') });
  await pad.scrollIntoViewIfNeeded();
  await pad.hover({ position: { x: 40, y: 60 } });
  const box = (await pad.boundingBox())!;
  await page.mouse.down();
  for (let index = 1; index <= POINT_COUNT; index++) {
    await page.mouse.move(box.x + 40 + index * 8 + 14 * Math.sin(index * 1.7), box.y + 60 - 28 * Math.sin(index * 0.9));
  }
  await page.mouse.up();
}
