import type { ReactElement } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCanEditDocuments } from '@/hooks/useCanEditDocuments';
import { useShareFile } from '@/hooks/useFile';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { type DocumentOwner, listDocuments, type StoredDocument } from '@/models/documents';
import { getExpiryState } from '@/models/expiry';
import { EXPIRY_TONES, ExpiryBadge, formatExpiry } from './ExpiryBadge';
import { FileRow } from './FileRow';
import { QueryFallback } from './screen/QueryFallback';
import { SyncBadge } from './SyncBadge';
import { ActionMenu } from './ui/ActionMenu';
import { ListRow } from './ui/ListRow';
import { RowGroup } from './ui/RowGroup';
import { SectionHeader } from './ui/SectionHeader';

interface Props extends DocumentOwner {
  title?: string;
}

function DocumentRow({ document, canEdit }: { document: StoredDocument; canEdit: boolean }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const share = useShareFile();
  const { id, name, url, expiresAt, syncState } = document;
  const expiryState = getExpiryState(expiresAt);
  const badges = (expiryState !== 'valid' || syncState !== 'synced') && (
    <>
      <ExpiryBadge expiresAt={expiresAt} />
      <SyncBadge state={syncState} />
    </>
  );

  return (
    <FileRow
      url={url}
      title={name}
      subtitle={formatExpiry(expiresAt)}
      iconTone={EXPIRY_TONES[expiryState]}
      badges={badges}
      control={
        <ActionMenu
          title={name}
          actions={[
            { label: t('common.share'), icon: 'share-outline', onPress: () => share.run({ url, title: name }) },
            canEdit && {
              label: t('common.edit'),
              icon: 'create-outline',
              onPress: () => navigation.navigate('DocumentForm', { id }),
            },
            {
              label: t('documents.details'),
              icon: 'information-circle-outline',
              onPress: () => navigation.navigate('DocumentDetail', { id }),
            },
          ]}
        />
      }
    />
  );
}

/** The documents of a person, a unit or the company. */
export function DocumentSection({ title, ...owner }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const query = useReplicaQuery(listDocuments, owner.ownerId);
  const canEdit = useCanEditDocuments(owner);
  const addDocument = (): void => navigation.navigate('DocumentForm', { owner });

  return (
    <>
      <SectionHeader
        title={title ?? t('documents.title')}
        action={canEdit && { label: t('documents.add'), icon: 'add', onPress: addDocument }}
      />
      {!query.data && <QueryFallback query={query} cardCount={1} />}
      <RowGroup>
        {query.data?.map((document) => (
          <DocumentRow key={document.id} document={document} canEdit={canEdit} />
        ))}
        {query.data?.length === 0 && (
          <ListRow
            icon="folder-open-outline"
            iconTone="neutral"
            title={t('documents.emptyTitle')}
            subtitle={canEdit ? t('documents.emptyMessage') : null}
          />
        )}
      </RowGroup>
    </>
  );
}
