import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FieldFrame } from '@/components/form/FieldFrame';
import { useFormLayout } from '@/components/form/formLayout';
import { useFilePicker } from '@/components/photos/useFilePicker';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useAppContext } from '@/hooks/useAppContext';
import { useOperation } from '@/hooks/useOperation';
import { useMembership, useSession } from '@/hooks/useSession';
import { showToast } from '@/hooks/useToast';
import { useTranslate } from '@/hooks/useTranslate';
import type { Schemas } from '@/types/api';

const MAX_LOGO_BYTE_COUNT = 2 * 1024 * 1024;

export function LogoField({ control }: { control: Control<Schemas['BrandFields']> }): ReactElement {
  const t = useTranslate();
  const { documents } = useAppContext().services;
  const { files } = useSession().workspace;
  const { orgId } = useMembership();
  const { trackPendingInput } = useFormLayout();
  const {
    field: { ref: focusRef, value, onChange },
    fieldState,
  } = useController({ control, name: 'logoUrl' });
  const label = t('brand.fields.logoUrl');
  const photoPicker = useFilePicker({ title: label, maxCount: 1, onPicked: ([photo]) => onChange(photo?.url) });

  // The photo picker encodes JPEG, so only a picked file keeps a transparent background.
  async function importLogoFile(): Promise<void> {
    const file = await documents.pickDocument(['image/png', 'image/jpeg']);
    if (!file) return;
    if (file.byteCount > MAX_LOGO_BYTE_COUNT) return showToast(t('brand.errors.logo_invalid'), 'danger');
    onChange(await files.importFile(orgId, file));
  }
  const fileImport = useOperation(() => trackPendingInput(importLogoFile()));

  return (
    <FieldFrame label={label} hint={t('brand.hints.logoUrl')} error={fieldState.error?.message} focusRef={focusRef}>
      <Row isWrapping>
        <Button
          label={t('brand.logoFile')}
          icon="document-outline"
          variant="secondary"
          isBusy={fileImport.isRunning}
          onPress={fileImport.run}
          style={styles.button}
        />
        <Button
          label={t('brand.logoPhoto')}
          icon="images-outline"
          variant="secondary"
          isBusy={photoPicker.isImporting}
          onPress={photoPicker.open}
          style={styles.button}
        />
        {value && (
          <IconButton
            icon="trash-outline"
            label={t('common.form.clearField', { label })}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      {photoPicker.sheets}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
