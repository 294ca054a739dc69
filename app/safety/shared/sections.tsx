import type { ReactElement, ReactNode } from 'react';
import { FileRow } from '@/components/FileRow';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Fill, Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Typography } from '@/components/ui/Typography';
import type { GlyphName } from '@/types/icons';

interface CardHeadingProps {
  icon: GlyphName;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
}

export function CardHeading({ icon, title, subtitle, trailing }: CardHeadingProps): ReactElement {
  return (
    <Row gap="md">
      <IconTile icon={icon} />
      <Fill>
        <Typography variant="bodyStrong">{title}</Typography>
        <Typography variant="caption" tone="neutral">
          {subtitle}
        </Typography>
      </Fill>
      {trailing}
    </Row>
  );
}

export function TextSection({ title, text }: { title: string; text: string | null }): ReactElement | null {
  if (!text) return null;
  return (
    <Card>
      <Typography variant="label" tone="neutral">
        {title}
      </Typography>
      <Typography selectable>{text}</Typography>
    </Card>
  );
}

export function FileSection({ title, url }: { title: string; url: string | null }): ReactElement | null {
  return <RowGroup>{url && <FileRow url={url} title={title} />}</RowGroup>;
}
