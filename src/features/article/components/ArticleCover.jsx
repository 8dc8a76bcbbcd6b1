import { CoverImage } from "@shared/components";
import { ARTICLE_KINDS } from "../services/articleKinds";

export function ArticleCover({ article, ...imageProps }) {
  return (
    <CoverImage
      uri={article.cover?.thumbnailUrl}
      icon={ARTICLE_KINDS[article.kind].icon}
      {...imageProps}
    />
  );
}
