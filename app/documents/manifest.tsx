import { Stack } from '@/components/screen/stack';
import type { DocumentOwner } from '@/models/documents';
import type { FeatureManifest } from '@/types/features';
import { CompanyDocumentsScreen, CompanyDocumentsTile } from './CompanyDocumentsScreen';
import { DocumentDetailScreen } from './DocumentDetailScreen';
import { DocumentFormScreen } from './DocumentFormScreen';

declare module '@/types/navigation' {
  interface RouteParameters {
    CompanyDocuments: undefined;
    DocumentDetail: { id: string };
    DocumentForm: { id?: string; owner?: DocumentOwner };
  }
}

export const documentsFeature: FeatureManifest = {
  listScreens: <Stack.Screen name="CompanyDocuments" component={CompanyDocumentsScreen} />,
  detailScreens: <Stack.Screen name="DocumentDetail" component={DocumentDetailScreen} />,
  formScreens: <Stack.Screen name="DocumentForm" component={DocumentFormScreen} />,
  tiles: [{ menu: 'organization', order: 25, Component: CompanyDocumentsTile }],
  recordLinks: [
    {
      type: 'document',
      icon: 'document-text-outline',
      open: (navigation, id) => navigation.navigate('DocumentDetail', { id }),
      edit: (navigation, id) => navigation.navigate('DocumentForm', { id }),
    },
  ],
};
