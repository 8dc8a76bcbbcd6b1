import { Text } from "react-native";
import { Typography } from "./Typography";
/** @import { SnippetPart } from "../http/schema" */

/**
 * A search result's excerpt with its matches highlighted. `prefix` is plain text before it.
 *
 * @param {{ parts: SnippetPart[], prefix?: string }} props
 */
export function SearchSnippet({ parts, prefix }) {
  return (
    <Typography variant="footnote" tone="textSecondary" numberOfLines={3}>
      {prefix}
      <HighlightedParts parts={parts} />
    </Typography>
  );
}

/** @param {{ parts: SnippetPart[] }} props Nested text, which takes its size from the enclosing Typography. */
export function HighlightedParts({ parts }) {
  return parts.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} className="bg-accentTint font-strong text-textAccent">
        {text}
      </Text>
    ) : (
      text
    ),
  );
}
