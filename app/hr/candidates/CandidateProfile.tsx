import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ContactButtons } from '@/components/ContactButtons';
import { FileRow } from '@/components/FileRow';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Fill, Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/constants/layout';
import { useTranslate } from '@/hooks/useTranslate';
import type { Candidate } from '@/models/candidates';

/** The candidate's name, contact buttons, notes and CV. */
export function CandidateProfile({ candidate, badges }: { candidate: Candidate; badges: ReactNode }): ReactElement {
  const t = useTranslate();
  const { fullName, phone, email, notes, cvUrl } = candidate;

  return (
    <>
      <Card style={styles.card}>
        <Row gap="md">
          <Avatar name={fullName} size={56} />
          <Fill>
            <Typography variant="heading">{fullName}</Typography>
            {[phone, email].filter(Boolean).map((address) => (
              <Typography key={address} selectable variant="caption" tone="neutral">
                {address}
              </Typography>
            ))}
            <Row isWrapping gap="xs" style={styles.badges}>
              {badges}
            </Row>
          </Fill>
        </Row>
        {notes ? <Typography selectable>{notes}</Typography> : null}
        <ContactButtons phone={phone} email={email} />
      </Card>
      <RowGroup>{cvUrl && <FileRow url={cvUrl} title={t('hr.candidates.fields.cvUrl')} />}</RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  badges: { marginTop: SPACING.xs },
});
