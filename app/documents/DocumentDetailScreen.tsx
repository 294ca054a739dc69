import type { ReactElement } from 'react';
import { ExpiryBadge, formatExpiry } from '@/components/ExpiryBadge';
import { FileRow } from '@/components/FileRow';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { useDeleteAction } from '@/components/screen/useDeleteAction';
import { SyncBadge } from '@/components/SyncBadge';
import { SyncNotice } from '@/components/SyncNotice';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCanEditDocuments } from '@/hooks/useCanEditDocuments';
import { useMemberNames, useUnitNames } from '@/hooks/useNames';
import { useRecord } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { buildDocumentDeletion, type StoredDocument } from '@/models/documents';
import type { ScreenProps } from '@/types/navigation';
import { formatDate } from '@/utils/format';

function DocumentDetail({ document }: { document: StoredDocument }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getUnitName = useUnitNames();
  const getMemberName = useMemberNames();
  const { id, name, ownerType, ownerId, expiresAt, syncState } = document;
  const person = useRecord('person', ownerType === 'person' ? ownerId : null).data;
  const canEdit = useCanEditDocuments(document);
  const deleteAction = useDeleteAction(buildDocumentDeletion(document));
  const editButton = (
    <Button
      label={t('documents.edit')}
      icon="create-outline"
      variant="secondary"
      onPress={() => navigation.navigate('DocumentForm', { id })}
    />
  );

  return (
    <Screen title={t('documents.detailTitle')} actions={[canEdit && deleteAction]} footer={canEdit && editButton}>
      <ScreenContent>
        <SyncNotice state={syncState} />
        <Card>
          <Typography variant="subheading">{name}</Typography>
          <Row isWrapping>
            <Typography tone="neutral">{formatExpiry(expiresAt)}</Typography>
            <ExpiryBadge expiresAt={expiresAt} />
            <SyncBadge state={syncState} />
          </Row>
        </Card>
        <RowGroup>
          <FileRow url={document.url} title={name} />
          {person && (
            <ListRow
              leading={<Avatar name={person.fullName} />}
              title={person.fullName}
              subtitle={t('people.fileTitle')}
              onPress={() => navigation.navigate('PersonFile', { id: ownerId, tab: 'documents.title' })}
            />
          )}
        </RowGroup>
        <RowGroup>
          <FactRow label={t('common.unit')} value={getUnitName(ownerType === 'unit' ? ownerId : person?.unitId)} />
          <FactRow label={t('documents.addedBy')} value={getMemberName(document.createdBy)} />
          <FactRow label={t('documents.addedOn')} value={formatDate(document.createdAt)} />
        </RowGroup>
      </ScreenContent>
    </Screen>
  );
}

export function DocumentDetailScreen({ route }: ScreenProps<'DocumentDetail'>): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader type="document" id={route.params.id} title={t('documents.detailTitle')}>
      {(document) => <DocumentDetail document={document} />}
    </RecordLoader>
  );
}
