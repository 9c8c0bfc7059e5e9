/** Everything of a file is stored here: its uploads, working PDF and drawn pages. */
export function fileFolder(fileId: string): string {
  return `files/${fileId}`;
}

export function uploadKey(fileId: string, index: number): string {
  return `${fileFolder(fileId)}/upload-${index + 1}`;
}
