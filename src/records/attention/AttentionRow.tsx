import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { LinkedRecord } from '../../data/links';
import { getRecordTitle } from '../../domain/records';
import { joinParts } from '../../domain/text';
import type { DetailType } from '../../routes/entityRoutes';
import { useNavigator } from '../../routes/NavigatorContext';
import { Separator } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { joinLabelParts } from '../../ui/joinLabelParts';
import { Row } from '../../ui/Row';
import { MARGIN } from '../../ui/theme/metrics';
import { useIsLargeText } from '../../ui/theme/useTheme';
import { RecordIcon } from '../RecordIcon';

const ICON_SIZE = 32;
const TEXT_INSET = MARGIN + ICON_SIZE + 12;

interface AttentionRowProps<Type extends DetailType> {
  entityType: Type;
  record: LinkedRecord<Type>;
  /** Why the record needs attention. */
  explanation: string;
  /** Shown after `explanation`. */
  organizationName?: string;
  fix: { text: string; onPress(): void };
}

/** A row that opens its record, with a separate button for the fix. */
export function AttentionRow<Type extends DetailType>({
  entityType,
  record,
  explanation,
  organizationName,
  fix,
}: AttentionRowProps<Type>) {
  const { openRecord } = useNavigator();
  const isLargeText = useIsLargeText();
  const title = getRecordTitle(entityType, record);
  return (
    <View style={!isLargeText && styles.line}>
      <View style={!isLargeText && styles.record}>
        <Row
          title={title}
          subtitle={joinParts(explanation, organizationName)}
          label={joinLabelParts(title, explanation, organizationName)}
          lineCount={2}
          leading={
            !isLargeText && (
              <RecordIcon entityType={entityType} id={record.id} title={title} size={ICON_SIZE} />
            )
          }
          leadingWidth={isLargeText ? 0 : ICON_SIZE}
          hasSeparator={false}
          onPress={() => openRecord(entityType, record.id)}
        />
      </View>
      <View style={isLargeText ? styles.stackedFix : styles.fix}>
        <Chip text={fix.text} label={`${fix.text}: ${title}`} onPress={fix.onPress} />
      </View>
      <Separator inset={isLargeText ? MARGIN : TEXT_INSET} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  record: { flex: 1 },
  fix: { marginLeft: -8, paddingRight: MARGIN },
  stackedFix: { alignItems: 'flex-start', paddingHorizontal: MARGIN, paddingBottom: 10 },
});
