import type { Links } from '../data/links';
import type { RecordType } from '../domain/entityTypes';
import { buildCallUrl } from '../domain/externalUrls';
import { useOpenUrl } from './useOpenUrl';

export function usePhoneActions(_entityType: RecordType, _record: { id: string; links: Links }) {
  const openUrl = useOpenUrl();
  return { callNumber: (phone: string) => openUrl(buildCallUrl(phone), phone) };
}
