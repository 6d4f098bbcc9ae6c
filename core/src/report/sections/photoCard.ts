import { compact } from 'es-toolkit';

import { getBounds } from '../../geometry/bounds';
import { getLocationName } from '../../photos/location';
import { buildOutlineScene } from '../../plan/scene/outlineScene';
import type { SurveyContent } from '../../records/content';
import type { PhotoPin } from '../../records/photoPin';
import type { Scene } from '../../scene/primitives';
import { convertToScreen, fitViewport, type Size } from '../../scene/viewport';
import { PALETTE } from '../../theme/palette';
import {
  addTopMargin,
  type Block,
  createSceneBlock,
  joinColumns,
  stackBlocks,
} from '../layout/blocks';
import { createText, TEXT_STYLES } from '../layout/text';
import type { ReportImage } from '../reportPhotos';
import { createPinIcon, ICON_COLUMN_WIDTH_PX } from './planLegend';

const LOCATOR_SIZE = { widthPx: 54, heightPx: 50 };
const LOCATOR_DOT_RADIUS_PX = 3.5;
const MISSING_PHOTO_HEIGHT_PX = 120;
const MISSING_PHOTO_TEXT = 'Photo not available when this report was made';

export interface PhotoCard {
  content: SurveyContent;
  pin: PhotoPin;
  /** The photo's position among those of its pin. */
  photoIndex: number;
  image: ReportImage | undefined;
}

export function formatTags({ tags }: PhotoPin): string {
  return tags.length === 0 ? '' : `Tags: ${tags.join(', ')}`;
}

/** Returns the height of `image` when it is scaled, uncropped, to fit `maxSize`. */
export function getPhotoHeightPx(image: ReportImage | undefined, maxSize: Size): number {
  if (!image) return MISSING_PHOTO_HEIGHT_PX;
  const fullWidthHeightPx = (maxSize.widthPx * image.heightPx) / image.widthPx;
  return Math.ceil(Math.min(maxSize.heightPx, fullWidthHeightPx));
}

function renderImage(image: ReportImage, frameSize: Size): string {
  const scale = Math.min(frameSize.widthPx / image.widthPx, frameSize.heightPx / image.heightPx);
  const size = `width="${Math.round(image.widthPx * scale)}" height="${Math.round(image.heightPx * scale)}"`;
  return `<img alt="" ${size} src="data:image/jpeg;base64,${image.jpegBase64}">`;
}

function createPhotoFrame(image: ReportImage | undefined, size: Size): Block {
  const content = image
    ? renderImage(image, size)
    : createText(MISSING_PHOTO_TEXT, TEXT_STYLES.secondary, size.widthPx).html;
  const html = `<div class="photo" style="height:${size.heightPx}px">${content}</div>`;
  return { html, heightPx: size.heightPx };
}

/** Shows where the pin is, so that the reader need not turn back to the plan. */
function createLocator({ content, pin }: PhotoCard): Block {
  const { outline } = content.plan;
  const viewport = fitViewport(
    getBounds([...outline, pin]),
    LOCATOR_SIZE,
    LOCATOR_DOT_RADIUS_PX + 1,
  );
  const { x, y } = convertToScreen(pin, viewport);
  const scene: Scene = [
    { type: 'group', opacity: 0.45, children: buildOutlineScene(outline, viewport, 1) },
    { type: 'circle', cx: x, cy: y, r: LOCATOR_DOT_RADIUS_PX, fill: PALETTE.brand },
  ];
  return createSceneBlock(outline.length === 0 ? [] : scene, LOCATOR_SIZE, 'locator');
}

function getTextWidthPx(cardWidthPx: number): number {
  return cardWidthPx - ICON_COLUMN_WIDTH_PX - LOCATOR_SIZE.widthPx;
}

export function createCaption(pin: PhotoPin, cardWidthPx: number): Block {
  const widthPx = getTextWidthPx(cardWidthPx);
  return stackBlocks([
    createText(pin.caption, TEXT_STYLES.body, widthPx),
    addTopMargin(1, createText(formatTags(pin), TEXT_STYLES.label, widthPx)),
  ]);
}

export function createPhotoCard(card: PhotoCard, photoSize: Size): Block {
  const { content, pin, photoIndex, image } = card;
  const textWidthPx = getTextWidthPx(photoSize.widthPx);
  const label = compact([
    `Pin ${pin.pinNumber}`,
    getLocationName(pin, content),
    pin.mediaIds.length > 1 && `${photoIndex + 1} of ${pin.mediaIds.length}`,
  ]);
  const text = stackBlocks([
    createText(label.join(' · '), TEXT_STYLES.label, textWidthPx),
    createCaption(pin, photoSize.widthPx),
  ]);
  const description = joinColumns([
    { block: createPinIcon(pin), widthPx: ICON_COLUMN_WIDTH_PX },
    { block: text, widthPx: textWidthPx },
    { block: createLocator(card), widthPx: LOCATOR_SIZE.widthPx },
  ]);
  return stackBlocks([createPhotoFrame(image, photoSize), addTopMargin(8, description)]);
}
