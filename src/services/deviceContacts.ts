export interface LabeledValue {
  label: string;
  value: string;
}

/** An address book entry, from the device or a vCard. Absent text is an empty string. */
export interface ContactCard {
  id: string;
  firstName: string;
  lastName: string;
  company: string;
  jobTitle: string;
  /** The preferred entry of each list comes first. */
  emails: LabeledValue[];
  phones: LabeledValue[];
  addresses: LabeledValue[];
  notes: string;
  tags: string[];
  /** Values that no standard contact field holds, such as a birthday. */
  details: LabeledValue[];
}

/** With `limited` access, the app sees only the contacts that the user chose for it. */
export type ContactsAccess = 'full' | 'limited' | 'denied';

export interface DeviceContacts {
  /** Asks for permission the first time, and afterwards returns the user's setting. */
  requestAccess(): Promise<ContactsAccess>;
  /** Rejects when access is denied. */
  listContacts(): Promise<ContactCard[]>;
}

/** Returns "Mobile" for "_$!<Mobile>!$_", as Apple's address book stores a built-in label. */
export function unwrapAppleLabel(label: string): string {
  return label.replace(/^_\$!<|>!\$_$/g, '');
}
