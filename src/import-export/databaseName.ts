const MAX_DATABASE_NAME_LENGTH = 60;
const DEFAULT_NAME = 'My customers';

/** Returns a valid database name: `name`, shortened if needed, followed by `suffix`. */
export function createDatabaseName(name: string, suffix = ''): string {
  const shortName = name
    .slice(0, MAX_DATABASE_NAME_LENGTH - suffix.length)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
  return (shortName || DEFAULT_NAME) + suffix;
}
