import { chunk } from 'es-toolkit';

import { countSurveyPhotos } from '../../photos/pinPhotos';
import { listPhotoPins } from '../../photos/projectPhotos';
import type { SurveyContent } from '../../records/content';
import type { PhotoPin } from '../../records/photoPin';
import { formatCount } from '../../units/format';
import {
  addTopMargin,
  attachHeading,
  type Block,
  getColumnWidthPx,
  joinColumns,
} from '../layout/blocks';
import { createParagraph, createSectionTitle, TEXT_STYLES } from '../layout/text';
import { formatSurveyLabel, formatSurveyTitle, type ReportContext } from '../reportContext';
import type { ReportImage } from '../reportPhotos';
import {
  createCaption,
  createPhotoCard,
  formatTags,
  getPhotoHeightPx,
  type PhotoCard,
} from './photoCard';

const COLUMN_COUNT = 2;
const GAP_PX = 20;
/** The usual height of the text below a photo, which decides how tall two rows of photos can be. */
const DESCRIPTION_HEIGHT_PX = 76;
const MAX_CAPTION_HEIGHT_PX = 110;

type ImagesByMediaId = ReadonlyMap<string, ReportImage>;

function getCardWidthPx({ widthPx }: ReportContext): number {
  return getColumnWidthPx(widthPx, COLUMN_COUNT, GAP_PX);
}

function createPhotoRows(cards: readonly PhotoCard[], context: ReportContext): Block[] {
  const widthPx = getCardWidthPx(context);
  const maxHeightPx = Math.floor(context.maxBlockHeightPx / 2) - DESCRIPTION_HEIGHT_PX - GAP_PX / 2;
  return chunk(cards, COLUMN_COUNT).map((rowCards) => {
    const heightPx = Math.max(
      ...rowCards.map(({ image }) => getPhotoHeightPx(image, { widthPx, heightPx: maxHeightPx })),
    );
    const columns = rowCards.map((card) => ({
      block: createPhotoCard(card, { widthPx, heightPx }),
      widthPx,
    }));
    return addTopMargin(GAP_PX, joinColumns(columns));
  });
}

function buildSurveyPhotos(
  content: SurveyContent,
  images: ImagesByMediaId,
  context: ReportContext,
): Block[] {
  const listCards = (pin: PhotoPin): PhotoCard[] =>
    pin.mediaIds.map((mediaId, photoIndex) => ({
      content,
      pin,
      photoIndex,
      image: images.get(mediaId),
    }));
  const pins = listPhotoPins(content).filter(({ mediaIds }) => mediaIds.length > 0);

  const blocks: Block[] = [];
  let cards: PhotoCard[] = [];
  for (const pin of pins) {
    if (createCaption(pin, getCardWidthPx(context)).heightPx <= MAX_CAPTION_HEIGHT_PX) {
      cards.push(...listCards(pin));
      continue;
    }
    // A long caption is printed once, across the page, below the last photo of its pin.
    blocks.push(
      ...createPhotoRows([...cards, ...listCards({ ...pin, caption: '', tags: [] })], context),
      ...createParagraph(`Pin ${pin.pinNumber}: ${pin.caption}`, TEXT_STYLES.body, context.widthPx),
      ...createParagraph(formatTags(pin), TEXT_STYLES.label, context.widthPx),
    );
    cards = [];
  }
  blocks.push(...createPhotoRows(cards, context));

  const photoCount = countSurveyPhotos(content);
  const subtitle = `${formatSurveyLabel(content.survey)} · ${formatCount(photoCount, 'photo')}`;
  const title = formatSurveyTitle('Photos', content, context);
  return attachHeading(createSectionTitle(title, subtitle, context.widthPx), blocks);
}

/** A photo that `images` lacks is printed as a frame that says so. */
export function buildPhotos(images: ImagesByMediaId, context: ReportContext): Block[] {
  if (!context.sections.includes('photos')) return [];
  return context.surveys.flatMap((content) => buildSurveyPhotos(content, images, context));
}
