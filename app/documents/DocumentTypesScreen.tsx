import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { ActionMenu } from '@/components/ActionMenu';
import { FloatingButton } from '@/components/FloatingButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { ListScreen } from '@/components/ListScreen';
import { mapLoadable } from '@/contexts/data/loadables';
import { useDocuments } from '@/contexts/data/useDocuments';
import { buildDocumentTypesQuery } from '@/domain/documents/queries';
import { getTypeGroup, sortDocumentTypes } from '@/domain/documents/typeGroups';
import type { DocumentType } from '@/domain/documents/types';
import { useDocumentTypeActions } from './useDocumentTypeActions';

export function DocumentTypesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const listActions = useDocumentTypeActions();
  const typesQuery = useDocuments(buildDocumentTypesQuery());

  function renderRow(documentType: DocumentType): ReactElement {
    const { id, name, validityMonths } = documentType;
    const tone = getTypeGroup(documentType) === 'required' ? 'primary' : 'neutral';
    return (
      <ListRow
        leading={<IconTile icon="file-document-outline" tone={tone} />}
        title={name}
        subtitle={
          validityMonths === null
            ? t('documents.noExpiry')
            : t('documents.types.validity', { count: validityMonths })
        }
        action={
          <ActionMenu
            key={id}
            variant="plain"
            label={t('documents.types.options', { name })}
            actions={listActions(documentType)}
          />
        }
        onPress={() => navigation.navigate('DocumentTypeForm', { typeId: id })}
      />
    );
  }

  return (
    <ListScreen
      title={t('documents.types.title')}
      floatingButton={
        <FloatingButton
          icon="plus"
          label={t('documents.types.add')}
          onPress={() => navigation.navigate('DocumentTypeForm', {})}
        />
      }
      query={mapLoadable(typesQuery, sortDocumentTypes)}
      errorTitle={t('documents.types.loadError')}
      empty={{
        icon: 'file-document-multiple-outline',
        title: t('documents.types.emptyTitle'),
        message: t('documents.types.emptyMessage'),
      }}
      getKey={(documentType) => documentType.id}
      getSectionTitle={(documentType) => t(`documents.groups.${getTypeGroup(documentType)}`)}
      renderRow={renderRow}
    />
  );
}
