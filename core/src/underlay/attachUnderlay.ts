import { getBounds, getBoundsCenter, getExtent } from '../geometry/bounds';
import type { Media } from '../records/media';
import type { Plan } from '../records/plan';
import type { Underlay } from '../records/underlay';

const DEFAULT_OPACITY = 0.6;
// Before calibration an image is sized like a sheet that shows an ordinary house.
const DEFAULT_LONG_SIDE_M = 20;
const IMAGE_TO_OUTLINE_RATIO = 1.3;

export type UnderlayImage = Pick<Underlay, 'mediaId' | 'widthPx' | 'heightPx'>;

export function getUnderlayImage({ id: mediaId, widthPx, heightPx }: Media): UnderlayImage {
  if (!widthPx || !heightPx) throw new Error(`Media ${mediaId} must have widthPx and heightPx`);
  return { mediaId, widthPx, heightPx };
}

/** Returns the fields of `plan` that describe an outline drawn from now on. */
export function getNewOutlineFields({
  underlay,
}: Pick<Plan, 'underlay'>): Pick<Plan, 'source' | 'isScaled' | 'underlay'> {
  if (!underlay) return { source: 'hand', isScaled: true };
  return {
    source: 'trace',
    isScaled: underlay.isCalibrated,
    underlay: { ...underlay, isTraced: true },
  };
}

/** An existing outline keeps its own source and scale. */
function updateOutlineFields(plan: Plan): Plan {
  return plan.outline.length > 0 ? plan : { ...plan, ...getNewOutlineFields(plan) };
}

/** Returns `plan` with `image` as its uncalibrated underlay, centred behind any outline. */
export function attachUnderlay(plan: Plan, image: UnderlayImage): Plan {
  const bounds = getBounds(plan.outline);
  const outlineExtentM = getExtent(plan.outline);
  const longSideM =
    outlineExtentM > 0 ? outlineExtentM * IMAGE_TO_OUTLINE_RATIO : DEFAULT_LONG_SIDE_M;
  const underlay: Underlay = {
    ...image,
    opacity: plan.underlay?.opacity ?? DEFAULT_OPACITY,
    scaleMPerPx: longSideM / Math.max(image.widthPx, image.heightPx),
    position: getBoundsCenter(bounds),
    rotationDeg: 0,
    isCalibrated: false,
    isTraced: false,
  };
  return updateOutlineFields({ ...plan, underlay });
}

export function removeUnderlay({ underlay, ...plan }: Plan): Plan {
  return updateOutlineFields(plan);
}
