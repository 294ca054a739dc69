import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { AppState, Linking } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Fill, Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { useAppContext } from '@/hooks/useAppContext';
import { useOperation } from '@/hooks/useOperation';
import { useTranslate } from '@/hooks/useTranslate';

interface Props {
  /** Also shows the way to the phone's settings after a refusal. */
  isShownWhenDenied?: boolean;
}

/** Explains notifications before the system asks for the permission. */
export function PermissionPrompt({ isShownWhenDenied }: Props): ReactElement | null {
  const t = useTranslate();
  const { gateway } = useAppContext().push;
  const { data: permission, refetch } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => gateway.getPermission(),
    staleTime: 0,
  });
  const isDenied = permission === 'denied';
  const request = useOperation(async () => {
    await (isDenied ? Linking.openSettings() : gateway.requestPermission());
    await refetch();
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void refetch());
    return () => subscription.remove();
  }, [refetch]);

  if (!permission || permission === 'granted' || (isDenied && !isShownWhenDenied)) return null;
  return (
    <Card>
      <Row gap="md">
        <IconTile
          icon={isDenied ? 'notifications-off-outline' : 'notifications-outline'}
          tone={isDenied ? 'warning' : 'info'}
        />
        <Fill>
          <Typography variant="bodyStrong">{t(`inbox.permission.${permission}.title`)}</Typography>
        </Fill>
      </Row>
      <Typography tone="neutral">{t(`inbox.permission.${permission}.message`)}</Typography>
      <Button
        label={t(isDenied ? 'common.openSettings' : 'inbox.permission.request')}
        variant="secondary"
        isBusy={request.isRunning}
        onPress={request.run}
      />
    </Card>
  );
}
