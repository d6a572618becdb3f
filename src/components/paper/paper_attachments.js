import {CLIP, PIN, TAPE} from '../../../assets/papers/attachments';

// `anchorRatio` is the anchor's position along the top edge. `opaqueBottom` is
// where the object ends below the anchor, without its shadow. `fullBleedY`
// lowers the anchor where the overhang is cropped.
const ATTACHMENT_LAYOUTS = {
  tape: {image: TAPE, anchorRatio: 0.5, opaqueBottom: 14, fullBleedY: 2},
  pin: {image: PIN, anchorRatio: 0.5, opaqueBottom: 19, fullBleedY: 6},
  clip: {image: CLIP, anchorRatio: 1, opaqueBottom: 28, fullBleedY: 0},
};

/** Returns the ornament of `attachment`, if any, scaled to end above the text. */
export function getAttachmentOrnaments(attachment, {size, insets, hasOutline}) {
  if (attachment === 'none') {
    return [];
  }
  const {image, anchorRatio, opaqueBottom, fullBleedY} =
    ATTACHMENT_LAYOUTS[attachment];
  const y = hasOutline ? 0 : fullBleedY;
  const scale = Math.min(1, (insets.top - y) / opaqueBottom);
  return [
    {image, x: size.width * anchorRatio, y, scaleX: scale, scaleY: scale},
  ];
}
