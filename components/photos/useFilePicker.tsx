import { type ReactElement, useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { useFormLayout } from '@/components/form/formLayout';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAppContext } from '@/hooks/useAppContext';
import { useOperation } from '@/hooks/useOperation';
import { useMembership, useSession } from '@/hooks/useSession';
import { showToast } from '@/hooks/useToast';
import { useTranslate } from '@/hooks/useTranslate';
import type { DeviceFile } from '@/services/device/types';

const MAX_FILE_BYTE_COUNT = 25 * 1024 * 1024;
/** The setting that names the draft whose form last opened a picker. */
const PICKER_OWNER_KEY = 'pickerOwner';

type Source = 'camera' | 'gallery' | 'pdf' | 'recovery';

interface Options {
  title: string;
  maxCount: number;
  allowsPdf?: boolean;
  /** Called with at least one file, each already in the phone's durable storage. */
  onPicked(files: { url: string; name: string; contentType: string }[]): void;
}

interface FilePicker {
  open(): void;
  isImporting: boolean;
  /** Render these. */
  sheets: ReactElement;
}

export function useFilePicker({ title, maxCount, allowsPdf = false, onPicked }: Options): FilePicker {
  const t = useTranslate();
  const { photoPicker, documents, settingsStore } = useAppContext().services;
  const { files, userId } = useSession().workspace;
  const { orgId } = useMembership();
  const { draft, trackPendingInput } = useFormLayout();
  const [openSheet, setOpenSheet] = useState<'sources' | 'cameraDenied'>();
  const ownerId = [userId, orgId, draft?.key].join();

  async function recoverPhotos(): Promise<DeviceFile[]> {
    if ((await settingsStore.getItem(PICKER_OWNER_KEY)) !== ownerId) return [];
    return (await photoPicker.recoverPhotos()).slice(0, maxCount);
  }

  async function pickFiles(source: Source): Promise<DeviceFile[]> {
    if (source === 'recovery') return recoverPhotos();
    // Android may kill the app while another app's picker is in front.
    await draft?.flush();
    await settingsStore.setItem(PICKER_OWNER_KEY, ownerId);
    if (source === 'gallery') return photoPicker.choosePhotos(maxCount);
    if (source === 'camera') {
      const photos = await photoPicker.takePhoto();
      if (photos !== 'denied') return photos;
      setOpenSheet('cameraDenied');
      return [];
    }
    const document = await documents.pickDocument(['application/pdf']);
    if (!document) return [];
    if (document.byteCount <= MAX_FILE_BYTE_COUNT) return [document];
    showToast(t('common.errors.too_large'), 'danger');
    return [];
  }

  async function importFiles(source: Source): Promise<void> {
    const pickedFiles = await pickFiles(source);
    if (pickedFiles.length === 0) return;
    onPicked(
      await Promise.all(pickedFiles.map(async (file) => ({ ...file, url: await files.importFile(orgId, file) }))),
    );
  }

  const { run: startImport, isRunning } = useOperation((source: Source) => trackPendingInput(importFiles(source)));
  const isDraftRestored = draft?.isRestored;
  useEffect(() => {
    if (isDraftRestored) startImport('recovery');
  }, [isDraftRestored, startImport]);

  const closeSheet = (): void => setOpenSheet(undefined);
  const galleryAction = {
    label: t('common.photos.gallery'),
    icon: 'images-outline',
    onPress: () => startImport('gallery'),
  } as const;
  const sheets = (
    <>
      <ActionSheet
        isVisible={openSheet === 'sources'}
        title={title}
        onClose={closeSheet}
        actions={[
          { label: t('common.photos.camera'), icon: 'camera-outline', onPress: () => startImport('camera') },
          galleryAction,
          allowsPdf && { label: t('common.photos.pdf'), icon: 'document-outline', onPress: () => startImport('pdf') },
        ]}
      />
      <ConfirmSheet
        isVisible={openSheet === 'cameraDenied'}
        icon="camera-outline"
        tone="warning"
        title={t('common.photos.cameraDeniedTitle')}
        message={t('common.photos.cameraDeniedMessage')}
        alternative={galleryAction}
        confirm={{ label: t('common.openSettings'), icon: 'settings-outline', onPress: () => Linking.openSettings() }}
        onClose={closeSheet}
      />
    </>
  );
  return { open: () => setOpenSheet('sources'), isImporting: isRunning, sheets };
}
