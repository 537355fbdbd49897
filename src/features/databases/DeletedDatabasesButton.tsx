export function DeletedDatabasesButton() {
  return null;
}
