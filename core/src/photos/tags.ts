import { compact, countBy, orderBy, uniqBy } from 'es-toolkit';

import { MAX_TAGS_PER_PIN, type PhotoPin } from '../records/photoPin';

const MAX_SUGGESTION_COUNT = 8;
const TAG_SEPARATOR_PATTERN = /[,;，、\n\t]/;
const COMMON_TAGS = [
  'Interior',
  'Exterior',
  'Crack',
  'Brick',
  'Drywall',
  'Slab',
  'Drainage',
  'Door',
  'Window',
  'Ceiling',
  'Moisture',
  'Plumbing',
  'Tree',
  'Crawl space',
  'Before repair',
  'After repair',
];

export const TAG_LIMIT_MESSAGE = `A pin holds up to ${MAX_TAGS_PER_PIN} tags. Remove one to add another.`;

function normalizeTag(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\u200B]+/g, ' ')
    .trim();
}

/** Tags with equal keys are one tag. Two devices can spell a tag differently while offline. */
export function getTagKey(tag: string): string {
  return normalizeTag(tag).toLowerCase();
}

export function hasPinTag(pin: PhotoPin, tag: string): boolean {
  return pin.tags.some((other) => getTagKey(other) === getTagKey(tag));
}

/** Lists the tags of `pins`, most used first, and then the trade's common ones. */
function listKnownTags(pins: readonly PhotoPin[]): string[] {
  const usedTags = pins.flatMap(({ tags }) => tags.map((tag) => ({ tag, key: getTagKey(tag) })));
  const countByKey = countBy(usedTags, ({ key }) => key);
  const sortedTags = orderBy(usedTags, [({ key }) => countByKey[key]], ['desc']);
  return uniqBy([...sortedTags.map(({ tag }) => tag), ...COMMON_TAGS], getTagKey);
}

/**
 * Adds the comma-separated tags of `text`, each in the spelling that `projectPins` already use.
 * Returns undefined when the pin would have too many.
 */
export function addPinTags(
  pin: PhotoPin,
  text: string,
  projectPins: readonly PhotoPin[],
): PhotoPin | undefined {
  const knownTagByKey = new Map(listKnownTags(projectPins).map((tag) => [getTagKey(tag), tag]));
  const typedTags = compact(text.split(TAG_SEPARATOR_PATTERN).map(normalizeTag)).map(
    (tag) => knownTagByKey.get(getTagKey(tag)) ?? tag,
  );
  const tags = uniqBy([...pin.tags, ...typedTags], getTagKey);
  return tags.length > MAX_TAGS_PER_PIN ? undefined : { ...pin, tags };
}

export function removePinTag(pin: PhotoPin, tag: string): PhotoPin {
  return { ...pin, tags: pin.tags.filter((other) => other !== tag) };
}

/** Suggests the known tags that contain `text` and that `pin` does not have yet. */
export function suggestTags(
  pin: PhotoPin,
  text: string,
  projectPins: readonly PhotoPin[],
): string[] {
  return listKnownTags(projectPins)
    .filter((tag) => !hasPinTag(pin, tag) && getTagKey(tag).includes(getTagKey(text)))
    .slice(0, MAX_SUGGESTION_COUNT);
}
