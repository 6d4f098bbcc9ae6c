import { addPinPhotos, type PhotoPin } from '@levelmark/core';
import { z } from 'zod';

import type { ImagePicker } from '../adapters/pickers';
import type { KeyValueStore } from '../adapters/storage';
import type { MemberSession } from '../session/memberSession';
import { createContentSelector } from '../store/contentSelectors';

/** Android can end the app while a picker is open. This key names the pin that its result is for. */
const PICKER_TARGET_KEY = 'pickerTarget';

const pickerTargetSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  surveyId: z.string(),
});
type PickerTarget = z.infer<typeof pickerTargetSchema>;

/** Stores the pin as the target for as long as the picker is open. */
export async function pickPinPhotos(
  keyValueStore: KeyValueStore,
  { id, projectId, surveyId }: PhotoPin,
  openPicker: () => Promise<string[]>,
): Promise<string[]> {
  await keyValueStore.setItem(PICKER_TARGET_KEY, JSON.stringify({ id, projectId, surveyId }));
  try {
    return await openPicker();
  } finally {
    await keyValueStore.removeItem(PICKER_TARGET_KEY);
  }
}

async function savePinPhoto(
  { replica, mediaService, saveRecords }: MemberSession,
  target: PickerTarget,
  uri: string,
): Promise<void> {
  const media = await mediaService.importImage(target.projectId, 'photo', uri);
  await replica.withContent([target.projectId], () => {
    const content = createContentSelector(target.projectId)(replica.store.getState());
    const pin = content?.surveys
      .flatMap(({ photoPins }) => photoPins)
      .find(({ id }) => id === target.id);
    if (!pin) throw new Error(`Photo pin ${target.id} is not on the device`);
    saveRecords([media, addPinPhotos(pin, [media.id])]);
  });
}

/** Saves the photos of a picker that outlived the app. Resolves to their pin, if there were any. */
export async function recoverPinPhotos(
  session: MemberSession,
  imagePicker: ImagePicker,
): Promise<PickerTarget | undefined> {
  const { keyValueStore } = session.adapters;
  const json = await keyValueStore.getItem(PICKER_TARGET_KEY);
  if (json === null) return undefined;
  await keyValueStore.removeItem(PICKER_TARGET_KEY);
  const target = pickerTargetSchema.parse(JSON.parse(json));
  const uris = await imagePicker.recoverPhotos();
  for (const uri of uris) await savePinPhoto(session, target, uri);
  return uris.length > 0 ? target : undefined;
}
