import type { ComponentProps } from 'react';
import type { LinkedRecord } from '../../data/links';
import { CASE_PRIORITY_LABELS, CASE_STATUS_LABELS } from '../../domain/entities/case';
import { getHtmlPreview } from '../../domain/richText';
import { CASE_PRIORITY_HUES, getCaseIcon } from '../../records/casePresentation';
import { describeCustomer } from '../../records/linkValues';
import { HISTORY_TYPE_ICONS } from '../../records/rows/HistoryRow';
import type { DetailType } from '../../routes/entityRoutes';
import type { Formatter } from '../../ui/format/formatter';
import type { IconTile } from '../../ui/IconTile';
import type { Hue } from '../../ui/theme/theme';

export interface RecordSummary {
  /** The row's second line, unless an excerpt replaces it. It holds the names of linked customers. */
  context: string;
  /** One trailing fact. With `hue`, it is a badge. */
  fact?: { text: string; hue?: Hue };
  /** Replaces the entity type's icon. */
  icon?: ComponentProps<typeof IconTile>;
}

const SUMMARIZERS: {
  [Type in DetailType]: (record: LinkedRecord<Type>, formatter: Formatter) => RecordSummary;
} = {
  organization: ({ industry, website }) => ({ context: industry ?? website ?? '' }),
  contact: ({ links, title, email }) => ({
    context: describeCustomer(links) || (title ?? email ?? ''),
  }),
  opportunity: ({ links, amount, currency }, { formatMoney }) => ({
    context: describeCustomer(links),
    fact: { text: formatMoney(amount, currency) },
  }),
  case: (supportCase) => {
    const { links, status, priority, isOpen } = supportCase;
    const hasHighPriority = isOpen && (priority === 'urgent' || priority === 'high');
    return {
      context: describeCustomer(links),
      fact: hasHighPriority
        ? { text: CASE_PRIORITY_LABELS[priority], hue: CASE_PRIORITY_HUES[priority] }
        : { text: CASE_STATUS_LABELS[status] },
      icon: getCaseIcon(supportCase),
    };
  },
  asset: ({ links }) => ({ context: describeCustomer(links) }),
  task: ({ links, status, dueAt }, { formatDayOrTime }) => {
    const dueFact = dueAt === null ? undefined : { text: formatDayOrTime(dueAt) };
    return {
      context: describeCustomer(links),
      fact: status === 'done' ? { text: 'Done', hue: 'green' } : dueFact,
    };
  },
  history: ({ links, type, occurredAt }, { formatDayOrTime }) => ({
    context: describeCustomer(links),
    fact: { text: formatDayOrTime(occurredAt) },
    icon: { ...HISTORY_TYPE_ICONS[type], shape: 'circle' },
  }),
  note: ({ contentHtml }) => ({ context: getHtmlPreview(contentHtml) }),
  glossaryTerm: ({ definitionHtml }) => ({ context: getHtmlPreview(definitionHtml) }),
};

export function summarizeRecord<Type extends DetailType>(
  formatter: Formatter,
  entityType: Type,
  record: LinkedRecord<Type>,
): RecordSummary {
  return SUMMARIZERS[entityType](record, formatter);
}
