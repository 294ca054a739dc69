import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StoredImage } from '@/components/photos/StoredImage';
import { Card } from '@/components/ui/Card';
import { Fill, Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { RADIUS, SPACING } from '@/constants/layout';
import { PALETTE } from '@/constants/palette';
import { PaletteContext } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import type { Letterhead } from '@/services/reports/layout';

const LOGO_SIZE = 56;
const TEXT_LINE_WIDTHS = ['100%', '92%', '64%'] as const;

/** A report's page in miniature. It is light in both themes, as the PDF is. */
export function LetterheadPreview({ letterhead }: { letterhead: Letterhead }): ReactElement {
  const t = useTranslate();
  const { name, lines, accentColor, logoUrl, footer } = letterhead;
  return (
    <PaletteContext value={PALETTE.light}>
      <Card>
        <Row gap="md" style={[styles.header, { borderBottomColor: accentColor }]}>
          {logoUrl && (
            <StoredImage url={logoUrl} label={t('brand.fields.logoUrl')} contentFit="contain" style={styles.logo} />
          )}
          <Fill>
            <Typography variant="bodyStrong">{name}</Typography>
            <Typography tone="neutral" style={styles.smallText}>
              {lines.join('\n')}
            </Typography>
          </Fill>
        </Row>
        <View style={[styles.heading, { borderLeftColor: accentColor }]}>
          <Typography variant="label">{t('brand.sample.title')}</Typography>
        </View>
        {TEXT_LINE_WIDTHS.map((width) => (
          <View key={width} style={[styles.textLine, { width }]} />
        ))}
        {footer ? (
          <View style={styles.footer}>
            <Typography tone="neutral" style={styles.smallText}>
              {footer}
            </Typography>
          </View>
        ) : null}
      </Card>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  // As high without a logo as with one, so that the fields below do not move when it loads.
  header: { boxSizing: 'content-box', minHeight: LOGO_SIZE, paddingBottom: SPACING.md, borderBottomWidth: 3 },
  logo: { width: LOGO_SIZE, height: LOGO_SIZE },
  smallText: { fontSize: 11, lineHeight: 15 },
  heading: { marginTop: SPACING.xs, paddingLeft: SPACING.sm, borderLeftWidth: 4 },
  textLine: { height: 6, borderRadius: RADIUS.pill, backgroundColor: PALETTE.light.border },
  footer: { marginTop: SPACING.sm, paddingTop: SPACING.sm, borderTopWidth: 1, borderTopColor: PALETTE.light.border },
});
