import Archive from 'lucide-react-native/icons/archive';
import Copy from 'lucide-react-native/icons/copy';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Package from 'lucide-react-native/icons/package';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { commitChanges } from '../../data/commitChanges';
import { useStore } from '../../data/hooks/contexts';
import type { LinkedRecord } from '../../data/links';
import { buildUpdateChange } from '../../domain/changes';
import { getAssetStatus } from '../../records/assetPresentation';
import { FieldList } from '../../records/detail/FieldList';
import { OwnedRecordHeader } from '../../records/detail/OwnedRecordHeader';
import { RecordDetail } from '../../records/detail/RecordDetail';
import { RelatedLists } from '../../records/detail/RelatedLists';
import { getLinkValues } from '../../records/linkValues';
import { useIsEntityVisible } from '../../records/useIsEntityVisible';
import { useCopyText } from '../../records/useCopyText';
import { useRunCommand } from '../../records/useRunCommand';
import { useNavigator } from '../../routes/NavigatorContext';
import type { ScreenProps } from '../../routes/screens';
import { ActionTiles } from '../../ui/ActionTiles';
import { Badge } from '../../ui/Badge';
import { useFormatter } from '../../ui/format/FormatterContext';

function AssetSummary({ asset }: { asset: LinkedRecord<'asset'> }) {
  const store = useStore();
  const runCommand = useRunCommand();
  const copyText = useCopyText();
  const isEntityVisible = useIsEntityVisible();
  const { openScreen } = useNavigator();
  const badge = getAssetStatus(useFormatter(), asset);
  const { serial } = asset;
  const isActive = asset.status === 'active';

  function toggleStatus() {
    const change = buildUpdateChange('asset', asset.id, {
      status: isActive ? 'retired' : 'active',
    });
    void runCommand(
      () => commitChanges(store, [change]),
      isActive ? 'Asset retired' : 'Asset reactivated',
    );
  }

  return (
    <>
      <OwnedRecordHeader
        glyph={Package}
        hue={isActive ? 'teal' : 'gray'}
        title={asset.name}
        links={asset.links}
      >
        {badge && <Badge text={badge.text} hue={badge.hue} />}
      </OwnedRecordHeader>
      <ActionTiles
        actions={[
          isEntityVisible('case') && {
            label: 'Open a case',
            glyph: LifeBuoy,
            onPress: () => openScreen('CaseForm', { initialValues: getLinkValues('asset', asset) }),
          },
          serial !== null && {
            label: 'Copy serial',
            glyph: Copy,
            onPress: () => void copyText('Serial number', serial),
          },
          {
            label: isActive ? 'Retire' : 'Reactivate',
            glyph: isActive ? Archive : RotateCcw,
            onPress: toggleStatus,
          },
        ]}
      />
    </>
  );
}

export function AssetDetailScreen({ route }: ScreenProps<'AssetDetail'>) {
  return (
    <RecordDetail entityType="asset" id={route.params.id}>
      {(asset) => (
        <>
          <AssetSummary asset={asset} />
          <FieldList
            entityType="asset"
            record={asset}
            names={['serial', 'contactId', 'purchaseDate', 'warrantyEndDate', 'notes']}
          />
          <RelatedLists parentType="asset" parent={asset} entityTypes={['case']} />
        </>
      )}
    </RecordDetail>
  );
}
