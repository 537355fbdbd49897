import { getContactName } from '../../domain/entities/contact';
import { joinParts } from '../../domain/text';
import { joinLabelParts } from '../../ui/joinLabelParts';
import { Text } from '../../ui/Text';
import { describeCustomer } from '../linkValues';
import { RecordIcon } from '../RecordIcon';
import { RecordRow, type EntityRowProps } from '../RecordRow';

export function ContactRow({ record: contact, omittedTypes }: EntityRowProps<'contact'>) {
  const name = getContactName(contact);
  const subtitle =
    joinParts(contact.title, describeCustomer(contact.links, omittedTypes)) ||
    contact.email ||
    contact.phone;
  return (
    <RecordRow
      entityType="contact"
      record={contact}
      label={joinLabelParts(name, subtitle)}
      leading={<RecordIcon entityType="contact" id={contact.id} title={name} />}
      title={
        <>
          {contact.firstName && contact.lastName && `${contact.firstName} `}
          <Text weight="semibold">{contact.lastName || contact.firstName}</Text>
        </>
      }
      subtitle={subtitle}
    />
  );
}
