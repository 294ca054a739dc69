import { type ReactElement, type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import type { Tone } from '@/constants/palette';
import { useAppContext } from '@/hooks/useAppContext';
import { useShareFile } from '@/hooks/useFile';
import { useOperation } from '@/hooks/useOperation';
import { useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { PhotoViewer } from './photos/PhotoViewer';
import { IconButton } from './ui/IconButton';
import { ListRow } from './ui/ListRow';

interface Props {
  url: string;
  title: string;
  subtitle?: string;
  iconTone?: Tone;
  badges?: ReactNode;
  /** Replaces the share button. */
  control?: ReactNode;
}

/** A row that opens a record's PDF or photo, and shows its upload progress. */
export function FileRow({ url, title, subtitle, iconTone, badges, control }: Props): ReactElement {
  const t = useTranslate();
  const { documents } = useAppContext().services;
  const { files } = useSession().workspace;
  const uploadedFraction = useStore(files.uploadProgress, (progress) => progress[url]);
  const share = useShareFile();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const opening = useOperation(async () => {
    const file = await files.getFile(url);
    if (file.contentType === 'application/pdf') await documents.previewPdf(file);
    else setIsViewerOpen(true);
  });

  return (
    <>
      <ListRow
        icon="document-text-outline"
        iconTone={iconTone}
        title={title}
        badges={badges}
        subtitle={
          uploadedFraction === undefined
            ? (subtitle ?? t('common.file.open'))
            : t('common.file.uploading', { percent: Math.round(uploadedFraction * 100) })
        }
        trailing={(opening.isRunning || share.isRunning) && <ActivityIndicator aria-label={t('common.loading')} />}
        control={
          control ?? (
            <IconButton
              icon="share-outline"
              size={20}
              label={t('common.file.share', { title })}
              onPress={() => share.run({ url, title })}
            />
          )
        }
        onPress={opening.run}
      />
      {isViewerOpen && <PhotoViewer urls={[url]} initialIndex={0} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}
