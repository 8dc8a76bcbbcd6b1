import { Typography } from "@shared/components";
import { formatCount, formatTimeAgo, joinDetails } from "@shared/format";

/** The category, age and comment count of an article, on one line. */
export function ArticleDetails({ article }) {
  const { category, commentCount, isPublished, listedAt } = article;
  return (
    <Typography variant="metadata" tone="textMuted">
      {category !== "" && (
        <>
          <Typography variant="badge" tone="textAccent">
            {category}
          </Typography>
          {" · "}
        </>
      )}
      {joinDetails(
        !isPublished && "Draft",
        formatTimeAgo(listedAt),
        commentCount > 0 && formatCount(commentCount, "comment"),
      )}
    </Typography>
  );
}
