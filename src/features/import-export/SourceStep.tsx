import BookUser from 'lucide-react-native/icons/book-user';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileUp from 'lucide-react-native/icons/file-up';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ImportFileError } from '../../import-export/errors';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { ScrollContent } from '../../ui/ScrollContent';
import { Group } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { StepIndicator } from './StepIndicator';
import type { ImportFlow } from './useImportFlow';

interface SourceStepProps {
  flow: ImportFlow;
  refusal?: { fileName: string; error: ImportFileError };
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

export function SourceStep({ flow, refusal, offersDeviceContacts }: SourceStepProps) {
  const details = refusal?.error.details ?? [];
  const refusalTitle = refusal && `“${refusal.fileName}” can’t be imported`;
  useAnnouncement(refusalTitle);
  return (
    <ScrollContent>
      <StepIndicator currentLabel="File" />
      {refusalTitle ? (
        <Banner
          glyph={CircleAlert}
          hue="red"
          title={refusalTitle}
          message={refusal.error.message}
        />
      ) : (
        <Introduction />
      )}
      {details.length > 0 && (
        <Group title="What’s wrong in the file">
          <Card isPadded>
            {details.map((detail, index) => (
              <Text key={index} variant="secondary" selectable>
                {detail}
              </Text>
            ))}
          </Card>
        </Group>
      )}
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
              title="Pick from Contacts"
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
