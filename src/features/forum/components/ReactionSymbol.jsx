import { Typography } from "@shared/components";
import { REACTIONS } from "../services/reactions";

const SMALL_STYLE = { fontSize: 15, lineHeight: 20 };
const LARGE_STYLE = { fontSize: 26, lineHeight: 34 };

export function ReactionSymbol({ kind, isLarge = false }) {
  const { emoji, label } = REACTIONS[kind];
  return (
    <Typography
      variant="wordmark"
      tone="textAccent"
      aria-label={label}
      className="px-px"
      style={isLarge ? LARGE_STYLE : SMALL_STYLE}
    >
      {emoji ?? label}
    </Typography>
  );
}
