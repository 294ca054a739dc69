import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { StoredImage } from '@/components/photos/StoredImage';
import { Card } from '@/components/ui/Card';
import { Fill, Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/constants/layout';
import { useMemberNames } from '@/hooks/useNames';
import { usePalette } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import type { Schemas } from '@/types/api';
import { formatDayAndTime } from '@/utils/format';

export function SignatureCard({ signature }: { signature: NonNullable<Schemas['Signature']> }): ReactElement {
  const t = useTranslate();
  const palette = usePalette();
  const name = useMemberNames()(signature.signerId);
  return (
    <Card>
      <Row gap="md">
        <Fill>
          <Typography variant="bodyStrong">{name}</Typography>
          <Typography variant="caption" tone="neutral">
            {formatDayAndTime(signature.signedAt)}
          </Typography>
        </Fill>
        <StoredImage
          url={signature.url}
          label={t('signature.imageOf', { name })}
          contentFit="contain"
          style={[styles.image, { borderColor: palette.border }]}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { width: 144, height: 60, borderWidth: 1, borderRadius: SPACING.sm },
});
