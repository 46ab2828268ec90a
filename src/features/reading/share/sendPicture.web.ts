export const PICTURE_RESULT = 'data-uri';

const FILE_NAME = 'cosmic-tea.png';

const filesOf = (...parts: BlobPart[]): ShareData => ({ files: [new File(parts, FILE_NAME, { type: 'image/png' })] });

export function canSharePicture(): boolean {
  return !!navigator.canShare?.(filesOf());
}

/** Opens the browser's share sheet where it takes files, and downloads the picture elsewhere. */
export async function sendPicture(dataUri: string): Promise<void> {
  if (!canSharePicture())
    return Object.assign(document.createElement('a'), { href: dataUri, download: FILE_NAME }).click();

  const bytes = Uint8Array.from(atob(dataUri.slice(dataUri.indexOf(',') + 1)), (byte) => byte.charCodeAt(0));
  await navigator.share(filesOf(bytes)).catch((error: Error) => {
    // Closing the share sheet is not a failure.
    if (error.name !== 'AbortError') throw error;
  });
}
