import union from 'lodash/union';
import type { EntityType } from '../domain/entityTypes';
import { getUntypedDefinition, type AnyRecord } from '../domain/records';
import { getFieldTimestamp } from './mergeRecords';
import type { Payload } from './payload';

/** The number of versions of one field that a payload lists. */
export const MAX_TEXT_VERSION_COUNT = 16;

/**
 * What a device knows about the long text fields of one record. Timestamps alone cannot tell a
 * concurrent edit from a sequential one.
 */
export interface TextHistory {
  /** The latest versions that this device has sent or merged. Its own text supersedes them. */
  knownVersions: Record<string, string[]>;
  /** The version that the cloud held at the last exchange. */
  cloudVersions: Record<string, string>;
}

export const EMPTY_TEXT_HISTORY: TextHistory = { knownVersions: {}, cloudVersions: {} };

export function getLongTextFields(entityType: EntityType): string[] {
  return Object.entries(getUntypedDefinition(entityType).fields)
    .filter(([, field]) => field.type === 'longText' || field.type === 'richText')
    .map(([fieldName]) => fieldName);
}

/** 32-bit FNV-1a. It separates two edits that have the same timestamp. */
function hashText(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (hash >>> 0).toString(36);
}

/** Returns `TIMESTAMP:HASH`, or null for a field that has never held text. */
export function getTextVersion(record: AnyRecord, fieldName: string): string | null {
  const timestamp = getFieldTimestamp(record, fieldName);
  const text = (record[fieldName] ?? '') as string;
  return timestamp === 0 && text === '' ? null : `${timestamp}:${hashText(text)}`;
}

function getTextVersions(entityType: EntityType, record: AnyRecord): Record<string, string> {
  const versions: Record<string, string> = {};
  for (const fieldName of getLongTextFields(entityType)) {
    const version = getTextVersion(record, fieldName);
    if (version) versions[fieldName] = version;
  }
  return versions;
}

function addVersions(knownVersions: string[] | undefined, newVersions: string[]): string[] {
  return union(knownVersions, newVersions)
    .sort((left, right) => parseInt(left, 10) - parseInt(right, 10))
    .slice(-MAX_TEXT_VERSION_COUNT);
}

/** Returns the `textVersions` of the payload of `record`, and its own versions among them. */
export function getVersionsToSend(entityType: EntityType, record: AnyRecord, history: TextHistory) {
  const currentVersions = getTextVersions(entityType, record);
  const knownVersions = { ...history.knownVersions };
  for (const [fieldName, version] of Object.entries(currentVersions))
    knownVersions[fieldName] = addVersions(knownVersions[fieldName], [version]);
  return { knownVersions, currentVersions };
}

/** Returns `history` after `remote` has been merged. */
export function addReceivedVersions(history: TextHistory, remote: Payload): TextHistory {
  if (remote.isTombstone) return EMPTY_TEXT_HISTORY;
  const knownVersions = { ...history.knownVersions };
  for (const [fieldName, versions] of Object.entries(remote.textVersions))
    knownVersions[fieldName] = addVersions(knownVersions[fieldName], versions);
  return { knownVersions, cloudVersions: getTextVersions(remote.entityType, remote.record) };
}

/** Returns the long text fields in which neither `local` nor `remote` has seen the other's text. */
export function findConflictingFields(
  local: AnyRecord,
  history: TextHistory,
  remote: Payload,
): string[] {
  return getLongTextFields(remote.entityType).filter((fieldName) => {
    if (local[fieldName] === remote.record[fieldName]) return false;
    const localVersion = getTextVersion(local, fieldName);
    const remoteVersion = getTextVersion(remote.record, fieldName);
    if (localVersion === null || remoteVersion === null) return false;

    const cloudVersion = history.cloudVersions[fieldName];
    const remoteVersions = remote.textVersions[fieldName] ?? [];
    const isRemoteListTruncated = remoteVersions.length >= MAX_TEXT_VERSION_COUNT;
    const hasRemoteSeenLocal =
      remoteVersions.includes(localVersion) ||
      (isRemoteListTruncated && localVersion === cloudVersion);
    const hasLocalSeenRemote =
      remoteVersion === cloudVersion || history.knownVersions[fieldName]?.includes(remoteVersion);
    return !hasRemoteSeenLocal && !hasLocalSeenRemote;
  });
}
