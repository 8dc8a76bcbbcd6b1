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
      {parts.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Typography key={index} variant="label" tone="textAccent" className="bg-accentTint">
            {text}
          </Typography>
        ) : (
          text
        ),
      )}
    </Typography>
  );
}
