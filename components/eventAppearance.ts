import type { Tone } from '@/constants/palette';
import type { GlyphName } from '@/types/icons';

interface EventAppearance {
  icon: GlyphName;
  tone: Tone;
}

const APPEARANCES: (EventAppearance & { actions: string[] })[] = [
  { icon: 'add', tone: 'neutral', actions: ['create', 'invite'] },
  { icon: 'create-outline', tone: 'neutral', actions: ['update'] },
  { icon: 'trash-outline', tone: 'danger', actions: ['delete'] },
  { icon: 'close', tone: 'danger', actions: ['reject', 'decline', 'cancel', 'deactivate', 'unlink'] },
  { icon: 'arrow-undo-outline', tone: 'warning', actions: ['discardEdit', 'return', 'reopen', 'withdraw'] },
  { icon: 'checkmark', tone: 'success', actions: ['approve', 'accept', 'complete', 'verify', 'certify', 'join'] },
  { icon: 'paper-plane-outline', tone: 'info', actions: ['send', 'queue', 'resendInvitation'] },
];

/** The icon and tone of an audit event's action. */
export function getEventAppearance(action: string): EventAppearance {
  const { icon = 'arrow-forward', tone = 'info' } = APPEARANCES.find(({ actions }) => actions.includes(action)) ?? {};
  return { icon, tone };
}
