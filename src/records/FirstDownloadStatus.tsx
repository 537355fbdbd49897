export function FirstDownloadStatus() {
  return null;
}
