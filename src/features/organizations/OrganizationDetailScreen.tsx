import Globe from 'lucide-react-native/icons/globe';
import type { LinkedRecord } from '../../data/links';
import { buildWebsiteUrl } from '../../domain/externalUrls';
import { DETAIL_ICON_SIZE, DetailHeader } from '../../records/detail/DetailHeader';
import { FieldList } from '../../records/detail/FieldList';
import { RecordDetail } from '../../records/detail/RecordDetail';
import { RelatedLists } from '../../records/detail/RelatedLists';
import { useCustomerActions } from '../../records/detail/useCustomerActions';
import { RecordIcon } from '../../records/RecordIcon';
import { useOpenUrl } from '../../records/useOpenUrl';
import type { ScreenProps } from '../../routes/screens';
import { ActionTiles } from '../../ui/ActionTiles';

function OrganizationActions({ organization }: { organization: LinkedRecord<'organization'> }) {
  const { logHistory, call } = useCustomerActions(
    { parentType: 'organization', parent: organization },
    { organization },
  );
  const openUrl = useOpenUrl();
  const { website } = organization;
  return (
    <ActionTiles
      actions={[
        logHistory,
        call,
        website !== null && {
          label: 'Website',
          glyph: Globe,
          onPress: () => void openUrl(buildWebsiteUrl(website), website),
        },
      ]}
    />
  );
}

export function OrganizationDetailScreen({ route }: ScreenProps<'OrganizationDetail'>) {
  return (
    <RecordDetail entityType="organization" id={route.params.id}>
      {(organization) => (
        <>
          <DetailHeader
            icon={
              <RecordIcon
                entityType="organization"
                id={organization.id}
                title={organization.name}
                size={DETAIL_ICON_SIZE}
              />
            }
            title={organization.name}
            subtitle={organization.industry}
          />
          <OrganizationActions organization={organization} />
          <FieldList
            entityType="organization"
            record={organization}
            names={['phone', 'website', 'address', 'notes']}
          />
          <RelatedLists
            parentType="organization"
            parent={organization}
            entityTypes={['contact', 'task', 'opportunity', 'case', 'asset', 'history']}
          />
        </>
      )}
    </RecordDetail>
  );
}
