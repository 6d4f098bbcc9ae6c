import {
  addPinPhotos,
  attachUnderlay,
  getUnderlayImage,
  type Media,
  type PhotoPin,
  type Plan,
  type SurveyContent,
} from '@levelmark/core';
import { z } from 'zod';

import type { ImagePicker } from '../adapters/pickers';
import type { KeyValueStore } from '../adapters/storage';
import type { MemberSession } from '../session/memberSession';
import { createContentSelector } from '../store/contentSelectors';

/** Android can end the app while a picker is open. This key names what its result is for. */
const PICKER_TARGET_KEY = 'pickerTarget';

const surveyTargetSchema = z.object({ projectId: z.string(), surveyId: z.string() });
const pickerTargetSchema = z.discriminatedUnion('mediaKind', [
  surveyTargetSchema.extend({ mediaKind: z.literal('photo'), pinId: z.string() }),
  surveyTargetSchema.extend({ mediaKind: z.literal('underlay') }),
]);
export type PickerTarget = z.infer<typeof pickerTargetSchema>;

/** Stores `target` for as long as the picker is open. */
export async function pickRecoverablePhotos(
  keyValueStore: KeyValueStore,
  target: PickerTarget,
  openPicker: () => Promise<string[]>,
): Promise<string[]> {
  await keyValueStore.setItem(PICKER_TARGET_KEY, JSON.stringify(target));
  try {
    return await openPicker();
  } finally {
    await keyValueStore.removeItem(PICKER_TARGET_KEY);
  }
}

export function pickPinPhotos(
  keyValueStore: KeyValueStore,
  { id: pinId, projectId, surveyId }: PhotoPin,
  openPicker: () => Promise<string[]>,
): Promise<string[]> {
  const target: PickerTarget = { mediaKind: 'photo', projectId, surveyId, pinId };
  return pickRecoverablePhotos(keyValueStore, target, openPicker);
}

function attachMedia(
  { plan, photoPins }: SurveyContent,
  target: PickerTarget,
  media: Media,
): Plan | PhotoPin {
  if (target.mediaKind === 'underlay') return attachUnderlay(plan, getUnderlayImage(media));
  const pin = photoPins.find(({ id }) => id === target.pinId);
  if (!pin) throw new Error(`Photo pin ${target.pinId} is not on the device`);
  return addPinPhotos(pin, [media.id]);
}

async function savePhoto(
  { replica, mediaService, saveRecords }: MemberSession,
  target: PickerTarget,
  uri: string,
): Promise<void> {
  const { projectId, surveyId, mediaKind } = target;
  const media = await mediaService.importImage(projectId, mediaKind, uri);
  await replica.withContent([projectId], () => {
    const projectContent = createContentSelector(projectId)(replica.store.getState());
    const content = projectContent?.surveys.find(({ survey }) => survey.id === surveyId);
    if (!content) throw new Error(`Survey ${surveyId} is not on the device`);
    saveRecords([media, attachMedia(content, target, media)]);
  });
}

/** Saves the photos of a picker that outlived the app. Resolves to their target, if there were any. */
export async function recoverPhotos(
  session: MemberSession,
  imagePicker: ImagePicker,
): Promise<PickerTarget | undefined> {
  const { keyValueStore } = session.adapters;
  const json = await keyValueStore.getItem(PICKER_TARGET_KEY);
  if (json === null) return undefined;
  await keyValueStore.removeItem(PICKER_TARGET_KEY);
  const uris = await imagePicker.recoverPhotos();
  if (uris.length === 0) return undefined;
  const target = pickerTargetSchema.parse(JSON.parse(json));
  for (const uri of uris) await savePhoto(session, target, uri);
  return target;
}
