import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useShareFile } from '@/hooks/useFile';
import { useTranslate } from '@/hooks/useTranslate';
import type { Attendee } from '@/models/attendances';
import { getCertificateFileName } from './certificateReport';

export function CertificateShareButton({ attendee }: { attendee: Attendee }): ReactElement | null {
  const t = useTranslate();
  const share = useShareFile();
  const url = attendee.certificateUrl;
  if (!url) return null;
  const title = getCertificateFileName(attendee);
  return (
    <IconButton
      icon="share-outline"
      label={t('common.file.share', { title })}
      onPress={() => share.run({ url, title })}
    />
  );
}
