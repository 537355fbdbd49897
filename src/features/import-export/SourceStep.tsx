import BookUser from 'lucide-react-native/icons/book-user';
import FileUp from 'lucide-react-native/icons/file-up';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { ScrollContent } from '../../ui/ScrollContent';
import { Group } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { StepIndicator } from './StepIndicator';
import type { ImportFlow } from './useImportFlow';

interface SourceStepProps {
  flow: ImportFlow;
  offersDeviceContacts: boolean;
}

function Introduction() {
  return (
    <View style={styles.introduction}>
      <Text role="heading" variant="title">
        Bring your data along
      </Text>
      <Text color="secondaryText">
        Use the file from Google, Outlook, LinkedIn, HubSpot, Salesforce, Pipedrive, Zoho or your
        own spreadsheet, just as it is.
      </Text>
    </View>
  );
}

export function SourceStep({ flow, offersDeviceContacts }: SourceStepProps) {
  return (
    <ScrollContent>
      <StepIndicator currentLabel="File" />
      <Introduction />
      <Group footer="You see a preview before anything is saved. Moving from another CRM? Start with organizations, then contacts, then the rest.">
        <Card>
          <Row
            title="Choose a file"
            subtitle="CSV, Excel, vCard or JSON"
            lineCount={2}
            leading={<IconTile glyph={FileUp} hue="accent" />}
            hasChevron
            onPress={() => void flow.chooseFile()}
          />
          {offersDeviceContacts && (
            <Row
              title="Choose from Contacts"
              subtitle="People on this device"
              lineCount={2}
              leading={<IconTile glyph={BookUser} hue="green" />}
              hasChevron
              onPress={() => flow.selectDeviceContacts(new Set())}
            />
          )}
        </Card>
      </Group>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 8, paddingHorizontal: 4, paddingTop: 16, paddingBottom: 4 },
});
