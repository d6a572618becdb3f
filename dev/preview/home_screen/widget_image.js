import {getImagePath} from '../../../src/utils/widget_files';
import {ToggleTarget} from './toggle_target';

/** Overlays the checked capture on the checked blocks of the unchecked one. */
export function WidgetImage({files, note, image, binding}) {
  const scale = Math.min(
    binding.width / image.width,
    binding.height / image.height,
  );
  const checkedRects = image.blockRects.filter(
    ({blockIndex}) => note.body.blocks[blockIndex].checked,
  );

  return (
    <div
      className="widget-image"
      style={{width: image.width, height: image.height, scale}}>
      <img alt="" src={files[getImagePath(image.uncheckedName)]} />
      {checkedRects.map(({blockIndex, x, y, width, height}) => (
        <img
          key={blockIndex}
          alt=""
          src={files[getImagePath(image.checkedName)]}
          style={{clipPath: `xywh(${x}px ${y}px ${width}px ${height}px)`}}
        />
      ))}
      {image.blockRects.map(({blockIndex, x, y, width, height}) => (
        <ToggleTarget
          key={blockIndex}
          note={note}
          blockIndex={blockIndex}
          style={{left: x, top: y, width, height}}
        />
      ))}
    </div>
  );
}
