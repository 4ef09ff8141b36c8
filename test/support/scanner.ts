import { pressControl } from './renderApp';

/** Takes a photo in the open scanner and confirms its crop. */
export async function scanPage() {
  await pressControl('Take photo');
  await pressControl('Read text');
}
