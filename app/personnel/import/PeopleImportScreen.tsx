import { type ReactElement, useState } from 'react';
import { FieldFrame } from '@/components/form/FieldFrame';
import { SubmitError } from '@/components/form/SubmitError';
import { OfflineNotice } from '@/components/OfflineNotice';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterPills } from '@/components/ui/FilterPills';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RowGroup } from '@/components/ui/RowGroup';
import { Skeleton } from '@/components/ui/Skeleton';
import { TextButton } from '@/components/ui/TextButton';
import { Typography } from '@/components/ui/Typography';
import { useAppContext } from '@/hooks/useAppContext';
import { useOperation } from '@/hooks/useOperation';
import { showToast } from '@/hooks/useToast';
import { useTranslate } from '@/hooks/useTranslate';
import { WORKBOOK_CONTENT_TYPE } from '@/hooks/useWorkbookExport';
import { hasErrorCode } from '@/services/api/errors';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { joinParts } from '@/utils/text';
import { ImportIntroduction } from './ImportIntroduction';
import { ImportPreview } from './ImportPreview';
import { type ImportProgress, type ImportRequest, usePeopleImport } from './usePeopleImport';

const MAX_FILE_BYTE_COUNT = 10 * 1024 * 1024;
// Android providers report a .csv file under any of these.
const CONTENT_TYPES = [
  WORKBOOK_CONTENT_TYPE,
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];
const ENCODINGS: { value: Schemas['TextEncoding']; label: string }[] = [
  { value: 'utf-8', label: 'UTF-8' },
  { value: 'windows-1254', label: 'Windows-1254' },
  { value: 'utf-16', label: 'UTF-16' },
];

interface EncodingProps {
  encoding: Schemas['TextEncoding'];
  isRefused: boolean;
  onChange(encoding: Schemas['TextEncoding']): void;
}

function EncodingChoice({ encoding, isRefused, onChange }: EncodingProps): ReactElement {
  const t = useTranslate();
  const label = ENCODINGS.find(({ value }) => value === encoding)?.label ?? encoding;
  return (
    <FieldFrame
      label={t('peopleImport.encoding')}
      error={isRefused ? t('peopleImport.wrongEncoding', { encoding: label }) : undefined}
    >
      <FilterPills options={ENCODINGS} value={encoding} onChange={onChange} />
    </FieldFrame>
  );
}

function ProgressFooter({ stage, fraction }: ImportProgress): ReactElement {
  const label = useTranslate()(`peopleImport.stages.${stage}`);
  return (
    <>
      <Typography aria-live="polite" variant="bodyMedium">
        {label}
      </Typography>
      <ProgressBar fraction={fraction} label={label} />
    </>
  );
}

export function PeopleImportScreen({ navigation }: ScreenProps<'PeopleImport'>): ReactElement {
  const t = useTranslate();
  const { documents } = useAppContext().services;
  const [request, setRequest] = useState<ImportRequest | null>(null);
  const { preview, result, progress, error, confirmImport, refreshPreview } = usePeopleImport(request);
  const isEncodingRefused = hasErrorCode(error, 'wrong_encoding');
  const changeCount = preview?.faulty.count === 0 ? preview.new.count + preview.changed.count : 0;

  const fileChoice = useOperation(async () => {
    const file = await documents.pickDocument(CONTENT_TYPES);
    if (!file) return;
    if (file.byteCount > MAX_FILE_BYTE_COUNT) showToast(t('peopleImport.errors.spreadsheet_too_large'), 'danger');
    else setRequest({ file, encoding: request?.encoding ?? 'utf-8', omitMissingUnits: false });
  });

  function renderFooter(): ReactElement {
    if (result) return <Button label={t('common.done')} onPress={navigation.goBack} />;
    if (progress) return <ProgressFooter {...progress} />;
    return (
      <>
        {!isEncodingRefused && <SubmitError error={error} onRetry={refreshPreview} />}
        {changeCount > 0 ? (
          <Button label={t('peopleImport.confirm', { count: changeCount })} onPress={confirmImport} />
        ) : (
          <Button
            label={t(request ? 'peopleImport.chooseAnotherFile' : 'peopleImport.chooseFile')}
            icon="document-attach-outline"
            variant={request ? 'secondary' : 'primary'}
            onPress={fileChoice.run}
          />
        )}
      </>
    );
  }

  function renderContent(): ReactElement {
    if (result) {
      const message = joinParts(
        result.new.count > 0 && t('peopleImport.doneCounts.added', { count: result.new.count }),
        result.changed.count > 0 && t('peopleImport.doneCounts.changed', { count: result.changed.count }),
        result.unchangedCount > 0 && t('peopleImport.doneCounts.unchanged', { count: result.unchangedCount }),
      );
      return <EmptyState icon="checkmark" tone="success" title={t('peopleImport.doneTitle')} message={message} />;
    }
    if (!request) return <ImportIntroduction />;
    return (
      <>
        <RowGroup>
          <ListRow
            icon="grid-outline"
            title={request.file.name}
            subtitle={preview?.sheetName && t('peopleImport.sheet', { name: preview.sheetName })}
            control={!progress && <TextButton label={t('peopleImport.changeFile')} onPress={fileChoice.run} />}
          />
        </RowGroup>
        {(isEncodingRefused || !/\.xlsx$/i.test(request.file.name)) && (
          <EncodingChoice
            encoding={request.encoding}
            isRefused={isEncodingRefused}
            onChange={(encoding) => setRequest({ ...request, encoding })}
          />
        )}
        {preview ? (
          <ImportPreview report={preview} request={request} onChange={setRequest} />
        ) : (
          progress && <Skeleton cardCount={3} />
        )}
      </>
    );
  }

  return (
    <Screen title={t('peopleImport.title')} footer={renderFooter()}>
      <ScreenContent>
        {!result && <OfflineNotice behavior="onlineOnly" />}
        {renderContent()}
      </ScreenContent>
    </Screen>
  );
}
