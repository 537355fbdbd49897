import type { EntityType } from '../domain/entityTypes';

/** A list's state. It lives in the route, so that it survives a change of layout. */
export type ListParameters =
  | {
      /** The key of one of the list's presets. Defaults to the first. */
      preset?: string;
      /** Values by field path, such as `priority`, `organizationId`, `tags` or `custom.region`. */
      filters?: Record<string, string | number | boolean>;
      sortKey?: string;
    }
  | undefined;

export type DetailParameters = { id: string };

export type FormParameters = {
  /** The record to edit. Without it, the form creates one. */
  id?: string;
  /** Values that a new record starts with, such as links. */
  initialValues?: Record<string, unknown>;
  /** Resumes the stored draft of the record with this id. */
  draftId?: string;
  /** Receives the saved record's id. */
  requestId?: string;
};

type RecordScreenName =
  'Organization' | 'Contact' | 'History' | 'Task' | 'Opportunity' | 'Case' | 'Asset';

export type RecordParameters = Record<`${RecordScreenName}List`, ListParameters> &
  Record<`${RecordScreenName}Detail`, DetailParameters> &
  Record<`${RecordScreenName}Form`, FormParameters> & {
    RecordPicker: {
      requestId: string;
      entityType: EntityType;
      selectedId?: string | null;
      /** Limits the list to this organization's records until the user searches. */
      organizationId?: string | null;
      canCreate?: boolean;
    };
    OptionPicker: {
      requestId: string;
      title: string;
      options: { value: string; label: string; detail?: string }[];
      selectedValue?: string | null;
      /** Offers the typed text, up to this length, as a new option. */
      maxNewOptionLength?: number;
    };
    DatePicker: { requestId: string; title: string; initialDate: string };
  };
