import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Fill } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';

/** A large number above its label, for use in a Row. */
export function KeyFigure({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <Fill accessible>
      <Typography variant="display">{value}</Typography>
      <Typography variant="caption" tone="neutral">
        {label}
      </Typography>
    </Fill>
  );
}

export function NoDataCard({ message }: { message: string }): ReactElement {
  return (
    <Card>
      <Typography tone="neutral">{message}</Typography>
    </Card>
  );
}
