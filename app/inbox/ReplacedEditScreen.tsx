import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/constants/layout';
import type { Tone } from '@/constants/palette';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecordLinks } from '@/hooks/useContributions';
import { usePalette } from '@/hooks/usePalette';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import type { Notification } from '@/models/notifications';
import { findFieldLabel, formatFieldValue, getNamesById, getRecordTypeLabel } from '@/models/recordText';
import type { ScreenProps } from '@/types/navigation';
import { formatDayAndTime } from '@/utils/format';
import { joinParts } from '@/utils/text';

function ValueBox({ label, value, tone }: { label: string; value: string; tone: Tone }): ReactElement {
  return (
    <View style={[styles.value, { backgroundColor: usePalette().tones[tone].tint }]}>
      <Typography variant="label" tone={tone}>
        {label}
      </Typography>
      <Typography selectable>{value}</Typography>
    </View>
  );
}

function ReplacedEdit({ notification }: { notification: Notification }): ReactElement {
  const { linkType, linkId, fieldChanges } = notification;
  const t = useTranslate();
  const navigation = useAppNavigation();
  const link = useRecordLinks()(linkType);
  const namesById = useReplicaQuery(getNamesById, fieldChanges).data;
  const changes = Object.entries(fieldChanges).filter(([field]) => findFieldLabel(linkType, field));

  function formatValue(value: unknown): string {
    if (!namesById) return t('common.loading');
    // Text that formats as empty is the id of a record that the replica lacks.
    const fallback = t(
      typeof value === 'string' && value !== '' ? 'inbox.replaced.unavailable' : 'inbox.replaced.empty',
    );
    return formatFieldValue(linkType, value, namesById) || fallback;
  }

  return (
    <Screen
      title={t('inbox.replaced.title')}
      subtitle={joinParts(getRecordTypeLabel(linkType), formatDayAndTime(notification.createdAt))}
      footer={link && <Button label={t('inbox.replaced.openRecord')} onPress={() => link.open(navigation, linkId)} />}
    >
      <ScreenContent>
        <Banner
          tone="warning"
          icon="swap-horizontal-outline"
          title={notification.body}
          message={t('inbox.replaced.advice')}
        />
        {changes.map(([field, { from, to }]) => (
          <Card key={field}>
            <Typography role="heading" variant="bodyStrong">
              {findFieldLabel(linkType, field)}
            </Typography>
            <ValueBox tone="neutral" label={t('inbox.replaced.yours')} value={formatValue(from)} />
            <ValueBox tone="success" label={t('inbox.replaced.kept')} value={formatValue(to)} />
          </Card>
        ))}
      </ScreenContent>
    </Screen>
  );
}

export function ReplacedEditScreen({ route }: ScreenProps<'ReplacedEdit'>): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader type="notification" id={route.params.id} title={t('inbox.replaced.title')}>
      {(notification) => <ReplacedEdit notification={notification} />}
    </RecordLoader>
  );
}

const styles = StyleSheet.create({ value: { gap: 2, padding: SPACING.md, borderRadius: SPACING.sm } });
