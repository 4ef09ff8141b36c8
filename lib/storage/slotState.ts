/**
 * Records which slot is active. The state is the name of an empty marker file, because creating a
 * file is atomic and writing its content is not. The marker with the highest revision applies.
 */
import type { StorageServices } from '@/lib/services';
import type { FileStore } from '@/lib/services/fileStore';

import { SlotLimitError } from './errors';
import { clearSlot, SLOT_INDEXES } from './workspaceSlot';

const MARKER_DIRECTORY = 'slot-state';
/** `REVISION_ACTIVE`, followed by `_INDEX_REPLACEDBY_REPLACEDAT` for each previous slot. */
const MARKER_NAME_PATTERN = /^(\d+)_(\d)/;
const PREVIOUS_SLOT_PATTERN = /_(\d)_(restore|undo|reset)_(\d+)/g;

/** A workspace that was active earlier. It is kept until the teacher deletes it. */
export interface PreviousSlot {
  slotIndex: number;
  replacedBy: 'restore' | 'undo' | 'reset';
  replacedAt: number;
}

export interface SlotState {
  activeSlotIndex: number;
  /** Most recently replaced first. */
  previousSlots: PreviousSlot[];
}

interface Marker {
  revision: number;
  state: SlotState;
}

const INITIAL_STATE: SlotState = { activeSlotIndex: 0, previousSlots: [] };

function parseMarkerName(name: string): Marker | null {
  const match = MARKER_NAME_PATTERN.exec(name);
  if (!match) return null;
  const [, revision, activeSlotIndex] = match;
  const previousSlots = [...name.matchAll(PREVIOUS_SLOT_PATTERN)].map(
    ([, slotIndex, replacedBy, replacedAt]) => ({
      slotIndex: Number(slotIndex),
      replacedBy: replacedBy as PreviousSlot['replacedBy'],
      replacedAt: Number(replacedAt),
    }),
  );
  return {
    revision: Number(revision),
    state: { activeSlotIndex: Number(activeSlotIndex), previousSlots },
  };
}

function formatMarkerPath({ revision, state: { activeSlotIndex, previousSlots } }: Marker): string {
  const previousFields = previousSlots.map(
    ({ slotIndex, replacedBy, replacedAt }) => `${slotIndex}_${replacedBy}_${replacedAt}`,
  );
  return `${MARKER_DIRECTORY}/${[revision, activeSlotIndex, ...previousFields].join('_')}`;
}

/** Highest revision first. */
async function listMarkers(fileStore: FileStore): Promise<Marker[]> {
  const files = await fileStore.listFiles(MARKER_DIRECTORY);
  return files
    .flatMap((file) => parseMarkerName(file.name) ?? [])
    .sort((left, right) => right.revision - left.revision);
}

export async function readSlotState(fileStore: FileStore): Promise<SlotState> {
  const [marker] = await listMarkers(fileStore);
  return marker?.state ?? INITIAL_STATE;
}

/** Rejects only when the state is unchanged. */
export async function writeSlotState(fileStore: FileStore, state: SlotState): Promise<void> {
  const staleMarkers = await listMarkers(fileStore);
  const revision = (staleMarkers[0]?.revision ?? 0) + 1;
  await fileStore.writeBytes(formatMarkerPath({ revision, state }), new Uint8Array());
  await Promise.allSettled(
    staleMarkers.map((marker) => fileStore.deleteFile(formatMarkerPath(marker))),
  );
}

function listUnusedSlotIndexes({ activeSlotIndex, previousSlots }: SlotState): number[] {
  const usedIndexes = [activeSlotIndex, ...previousSlots.map((slot) => slot.slotIndex)];
  return SLOT_INDEXES.filter((slotIndex) => !usedIndexes.includes(slotIndex));
}

/** Clears nothing without a marker, so a lost marker never makes the active slot look unused. */
export async function clearUnusedSlots(storage: StorageServices): Promise<void> {
  const [marker] = await listMarkers(storage.fileStore);
  if (!marker) return;
  for (const slotIndex of listUnusedSlotIndexes(marker.state)) await clearSlot(storage, slotIndex);
}

/** Returns the index of an empty slot. */
export async function prepareUnusedSlot(storage: StorageServices): Promise<number> {
  const state = await readSlotState(storage.fileStore);
  const [slotIndex] = listUnusedSlotIndexes(state);
  if (slotIndex === undefined)
    throw new SlotLimitError(`All ${SLOT_INDEXES.length} slots are used`);
  // The marker lets the next launch clear the slot if the app is killed before activating it.
  await writeSlotState(storage.fileStore, state);
  await clearUnusedSlots(storage);
  return slotIndex;
}

/** Atomically makes `slotIndex` the active slot, and the active slot a previous one. */
export async function activateSlot(
  { fileStore, getCurrentTime }: StorageServices,
  slotIndex: number,
  replacedBy: PreviousSlot['replacedBy'],
): Promise<void> {
  const { activeSlotIndex, previousSlots } = await readSlotState(fileStore);
  if (slotIndex === activeSlotIndex) return;
  await writeSlotState(fileStore, {
    activeSlotIndex: slotIndex,
    previousSlots: [
      { slotIndex: activeSlotIndex, replacedBy, replacedAt: getCurrentTime() },
      ...previousSlots.filter((slot) => slot.slotIndex !== slotIndex),
    ],
  });
}

export async function discardPreviousSlot(
  storage: StorageServices,
  slotIndex: number,
): Promise<void> {
  const { activeSlotIndex, previousSlots } = await readSlotState(storage.fileStore);
  await writeSlotState(storage.fileStore, {
    activeSlotIndex,
    previousSlots: previousSlots.filter((slot) => slot.slotIndex !== slotIndex),
  });
  await clearUnusedSlots(storage);
}
