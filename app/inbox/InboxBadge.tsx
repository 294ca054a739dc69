import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from '@/components/ui/Typography';
import { RADIUS } from '@/constants/layout';
import { useContributions } from '@/hooks/useContributions';
import { usePalette } from '@/hooks/usePalette';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { countNotifications } from '@/models/notifications';
import type { Replica } from '@/services/database/replica';
import type { InboxSection } from '@/types/features';

const MAX_SHOWN_COUNT = 99;
const CHARACTER_WIDTH = 8;

async function countInboxItems(replica: Replica, sections: InboxSection[]): Promise<number> {
  let count = (await countNotifications(replica)).unread;
  for (const section of sections) count += await section.countPending(replica);
  return count;
}

export function InboxBadge(): ReactElement | null {
  const palette = usePalette();
  const sections = useContributions((feature) => feature.inboxSections);
  const count = useReplicaQuery(countInboxItems, sections).data;
  if (!count) return null;
  const text = count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count);
  // An explicit width, because an absolute view is otherwise limited to the width of the tab's icon.
  const width = 10 + text.length * CHARACTER_WIDTH;
  return (
    <View style={[styles.badge, { width, backgroundColor: palette.tones.danger.text }]}>
      <Typography variant="badge" allowFontScaling={false} style={{ color: palette.surface }}>
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -4,
    left: 14,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
