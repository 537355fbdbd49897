import { CloudError, type CloudStore } from '../services/cloudStore';

/** A record without content whose modification date tells the cloud's time. */
export const CLOCK_RECORD_ID = 'clock';

/** Returns the cloud's current time in epoch milliseconds. */
export async function fetchCloudTime(
  cloud: Pick<CloudStore, 'fetchRecords' | 'saveRecords'>,
): Promise<number> {
  const { items: existingRecords } = await cloud.fetchRecords([CLOCK_RECORD_ID]);
  const changeTag = existingRecords[0]?.changeTag ?? null;
  const { items, failures } = await cloud.saveRecords([
    // The payload differs each time, so that the cloud cannot skip the save as a no-op.
    {
      id: CLOCK_RECORD_ID,
      payload: String(existingRecords[0]?.modifiedAt ?? 0),
      changeTag,
      isAsset: false,
    },
  ]);
  if (!items[0]) throw failures[0]?.error ?? new CloudError('unknown');
  return items[0].modifiedAt;
}
