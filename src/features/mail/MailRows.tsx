import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import type { Links } from '../../data/links';
import { getContactName } from '../../domain/entities/contact';
import { RecordIcon } from '../../records/RecordIcon';
import { RecordRow, type EntityRowProps } from '../../records/RecordRow';
import { useNavigator } from '../../routes/NavigatorContext';
import { useFormatter } from '../../ui/format/FormatterContext';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { SwipeActions } from '../../ui/SwipeActions';
import { Text } from '../../ui/Text';
import { useDeleteMailDraft } from './useDeleteMailDraft';
import type { ListedDraft } from './useListedDrafts';

const MAX_EXCERPT_LENGTH = 120;

function describeRecipient({ contact, organization }: Links) {
  if (contact)
    return { entityType: 'contact', id: contact.id, title: getContactName(contact) } as const;
  if (!organization) return null;
  return { entityType: 'organization', id: organization.id, title: organization.name } as const;
}

/** Returns the row props that a draft and a logged email share. */
function useMailRowContent(links: Links, subject: string, date: string) {
  const time = useFormatter().formatDayOrTime(date);
  const recipient = describeRecipient(links);
  const title = recipient?.title ?? 'No recipient';
  return {
    title,
    subtitle: subject,
    label: `${title}, ${subject}, ${time}`,
    leading: recipient ? (
      <RecordIcon {...recipient} />
    ) : (
      <IconTile glyph={Mail} hue="gray" shape="circle" />
    ),
    trailing: (
      <Text variant="footnote" color="secondaryText">
        {time}
      </Text>
    ),
  };
}

export function LoggedEmailRow({ record: entry }: EntityRowProps<'history'>) {
  const content = useMailRowContent(entry.links, entry.subject, entry.occurredAt);
  return <RecordRow entityType="history" record={entry} {...content} />;
}

export function DraftRow({ draft, contact }: ListedDraft) {
  const { openScreen } = useNavigator();
  const deleteDraft = useDeleteMailDraft();
  const summary = (draft.subject.trim() || draft.body.trim()).slice(0, MAX_EXCERPT_LENGTH);
  const content = useMailRowContent({ contact }, summary.replace(/\s+/g, ' '), draft.updatedAt);
  const handleDelete = () => void deleteDraft(draft);

  return (
    <SwipeActions actions={[{ label: 'Delete', glyph: Trash, hue: 'red', onPress: handleDelete }]}>
      <Row
        {...content}
        label={`Draft, ${content.label}`}
        onPress={() => openScreen('ComposeMail', { draftId: draft.id })}
        touchableProps={{
          onLongPress: handleDelete,
          accessibilityActions: [{ name: 'Delete', label: 'Delete' }],
          onAccessibilityAction: handleDelete,
        }}
      />
    </SwipeActions>
  );
}
