import { View } from "react-native";
import { PressableArea, Typography } from "@shared/components";
import { ArticleCover } from "./ArticleCover";
import { ArticleDetails } from "./ArticleDetails";
import { NewsRow } from "./NewsRow";

/** The first item of a list is drawn large, with its summary. */
export function NewsItem({ article, index, onPress }) {
  if (index > 0) {
    return <NewsRow article={article} className="py-0.5" onPress={onPress} />;
  }
  return (
    <PressableArea className="gap-3 border-b border-borderSubtle pb-3.5" onPress={onPress}>
      <ArticleCover article={article} className="aspect-[2/1] rounded-hero" />
      <View className="gap-1.5">
        <Typography variant="headline">{article.title}</Typography>
        {article.summary !== "" && (
          <Typography variant="footnote" tone="textSecondary" numberOfLines={3}>
            {article.summary}
          </Typography>
        )}
        <ArticleDetails article={article} />
      </View>
    </PressableArea>
  );
}
