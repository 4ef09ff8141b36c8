import type { PickedFile } from '@/lib/services/coreServices';

function describeFile(file: File): PickedFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type || 'application/octet-stream',
    sizeBytes: file.size,
  };
}

export function pickBrowserFile(mimeTypes: string[] = []): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: mimeTypes.join(','),
  });
  return new Promise((resolve) => {
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () =>
      resolve(input.files?.[0] ? describeFile(input.files[0]) : null),
    );
    input.click();
  });
}
