import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';

import {ToggleTarget} from './toggle_target';

const PADDING = 16;
const LINE_HEIGHT_RATIO = 1.5;

function getRunStyle({bold, italic, underline, strike}) {
  const decorations = [underline && 'underline', strike && 'line-through'];
  return {
    fontWeight: bold ? 'bold' : 'normal',
    fontStyle: italic ? 'italic' : 'normal',
    textDecoration: decorations.filter(Boolean).join(' '),
  };
}

/** The fallback for a note without a current image, in the system font. */
export function WidgetText({note, height}) {
  const {title, body, textSize, textAlign, textColor} = note;
  const lineCount = Math.floor(
    (height - 2 * PADDING) / (textSize * LINE_HEIGHT_RATIO),
  );
  const textStyle = {
    margin: PADDING,
    color: textColor,
    fontSize: textSize,
    lineHeight: LINE_HEIGHT_RATIO,
    textAlign,
    WebkitLineClamp: lineCount,
  };

  function renderBlock(block, blockIndex) {
    const isCheck = block.type === 'check';
    const Checkbox = block.checked ? SquareCheck : Square;
    return (
      <p key={blockIndex} className={block.type}>
        {isCheck && <Checkbox size={textSize} />}
        {block.runs.map((run, runIndex) => (
          <span key={runIndex} style={getRunStyle(run)}>
            {run.text}
          </span>
        ))}
        {isCheck && <ToggleTarget note={note} blockIndex={blockIndex} />}
      </p>
    );
  }

  // One block more than fits makes the line clamp draw its ellipsis.
  return (
    <div className="widget-text" style={textStyle}>
      {title && <h3>{title}</h3>}
      {body.blocks.slice(0, lineCount + 1).map(renderBlock)}
    </div>
  );
}
