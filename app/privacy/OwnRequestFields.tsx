import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Fill, Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useMembership } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import type { RequestFields } from '@/models/deletionRequests';
import { findRegulations } from '@/models/regulations';

const CONSEQUENCES = [
  { name: 'review', icon: 'time-outline', tone: 'info' },
  { name: 'deletion', icon: 'trash-outline', tone: 'danger' },
  { name: 'retention', icon: 'shield-checkmark-outline', tone: 'success' },
] as const;

export function OwnRequestFields({ control }: { control: Control<RequestFields> }): ReactElement {
  const t = useTranslate();
  const organization = useMembership().orgName ?? '';
  const days = useReplicaQuery(findRegulations).data?.privacy.responseDays ?? '';
  return (
    <>
      {CONSEQUENCES.map(({ name, icon, tone }) => (
        <Card key={name}>
          <Row gap="md">
            <IconTile icon={icon} tone={tone} />
            <Fill>
              <Typography variant="bodyMedium">{t(`privacy.own.${name}Title`)}</Typography>
              <Typography variant="caption" tone="neutral">
                {t(`privacy.own.${name}Text`, { organization, days })}
              </Typography>
            </Fill>
          </Row>
        </Card>
      ))}
      <TextField control={control} name="note" kind="multiline" label={t('privacy.own.note')} />
    </>
  );
}
