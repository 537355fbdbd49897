import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useDatabaseId, useStore } from '../../data/hooks/contexts';
import { useRecord } from '../../data/hooks/useRecords';
import { attachLinks } from '../../data/links';
import { getRecords } from '../../data/readRecords';
import type { EntityType } from '../../domain/entityTypes';
import { getDefinition, getRecordTitle } from '../../domain/records';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { RecordIcon } from '../RecordIcon';
import { usePickers } from '../usePickers';
import { FieldFrame } from './FieldFrame';
import { useRecordFormInfo } from './RecordFormContext';

interface LinkInputProps {
  path: string;
  label: string;
  linkedType: EntityType;
}

export function LinkInput({ path, label, linkedType }: LinkInputProps) {
  const store = useStore();
  const databaseId = useDatabaseId();
  const { entityType } = useRecordFormInfo();
  const {
    getValues,
    setValue,
    trigger,
    formState: { isSubmitted },
  } = useFormContext();
  const { pickRecord } = usePickers();
  const linked = useRecord(linkedType, useWatch({ name: path }) ?? null).data;
  const title = linked ? getRecordTitle(linkedType, linked) : 'None';

  /** A contact brings their organization. Any other record fills in only what is still empty. */
  async function copyCustomerLinks(id: string) {
    const [picked] = await attachLinks(
      store,
      linkedType,
      await getRecords(store, linkedType, databaseId, [id]),
    );
    const customerIds = {
      organizationId: picked?.links.organization?.id,
      contactId: picked?.links.contact?.id,
    };
    for (const [name, customerId] of Object.entries(customerIds)) {
      const isReplaceable = linkedType === 'contact' || !getValues(name);
      if (customerId && isReplaceable && name in getDefinition(entityType).fields)
        setValue(name, customerId);
    }
  }

  async function pickLink() {
    const organizationId = linkedType === 'organization' ? null : getValues('organizationId');
    const id = await pickRecord({
      entityType: linkedType,
      selectedId: linked?.id,
      organizationId,
      canCreate: true,
    });
    if (id === undefined) return;
    setValue(path, id);
    if (id) await copyCustomerLinks(id);
    if (isSubmitted) await trigger();
  }

  const value = (
    <View style={styles.value}>
      {linked && <RecordIcon entityType={linkedType} id={linked.id} title={title} size={26} />}
      <Text variant="secondary" color="secondaryText" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
    </View>
  );
  return (
    <FieldFrame path={path}>
      {({ hasError }) => (
        <Row
          title={label}
          titleColor={hasError ? 'red' : 'text'}
          label={`${label}, ${title}`}
          trailing={value}
          hasChevron
          hasSeparator={false}
          onPress={() => void pickLink()}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flexShrink: 1 },
});
