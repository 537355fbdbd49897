import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { LinkedRecord } from '../../data/links';
import { buildWebsiteUrl } from '../../domain/externalUrls';
import { DETAIL_ICON_SIZE, DetailHeader } from '../../records/detail/DetailHeader';
import { FieldList } from '../../records/detail/FieldList';
import { RecordDetail } from '../../records/detail/RecordDetail';
import { RelatedLists } from '../../records/detail/RelatedLists';
import { getLinkValues } from '../../records/linkValues';
import { RecordIcon } from '../../records/RecordIcon';
import { useIsEntityVisible } from '../../records/useIsEntityVisible';
import { useOpenUrl } from '../../records/useOpenUrl';
import { usePhoneActions } from '../../records/usePhoneActions';
import { useNavigator } from '../../routes/NavigatorContext';
import type { ScreenProps } from '../../routes/screens';
import { ActionTiles } from '../../ui/ActionTiles';

function OrganizationActions({ organization }: { organization: LinkedRecord<'organization'> }) {
  const { openScreen } = useNavigator();
  const isEntityVisible = useIsEntityVisible();
  const { callNumber } = usePhoneActions('organization', organization);
  const openUrl = useOpenUrl();
  const { phone, website } = organization;
  return (
    <ActionTiles
      actions={[
        isEntityVisible('history') && {
          label: 'Log history',
          glyph: SquarePen,
          onPress: () =>
            openScreen('HistoryForm', {
              initialValues: getLinkValues('organization', organization),
            }),
        },
        phone !== null && { label: 'Call', glyph: Phone, onPress: () => void callNumber(phone) },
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
