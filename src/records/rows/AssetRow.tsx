import Package from 'lucide-react-native/icons/package';
import { joinParts } from '../../domain/text';
import { Badge } from '../../ui/Badge';
import { useFormatter } from '../../ui/format/FormatterContext';
import { IconTile } from '../../ui/IconTile';
import { joinLabelParts } from '../../ui/joinLabelParts';
import { getAssetStatus } from '../assetPresentation';
import { describeOwner } from '../describeOwner';
import { RecordRow, type EntityRowProps } from '../RecordRow';

export function AssetRow({ record: asset, omittedTypes }: EntityRowProps<'asset'>) {
  const status = getAssetStatus(useFormatter(), asset);
  const subtitle = joinParts(describeOwner(asset.links, omittedTypes), asset.serial);
  return (
    <RecordRow
      entityType="asset"
      record={asset}
      label={joinLabelParts(asset.name, subtitle, status?.text)}
      leading={<IconTile glyph={Package} hue={asset.status === 'active' ? 'teal' : 'gray'} />}
      subtitle={subtitle}
      trailing={status?.shortText && <Badge text={status.shortText} hue={status.hue} />}
    />
  );
}
