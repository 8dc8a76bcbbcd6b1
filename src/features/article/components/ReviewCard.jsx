import { View } from "react-native";
import { Card, Typography } from "@shared/components";
import { useIsLargeText } from "@shared/hooks";
import { ArticleCover } from "./ArticleCover";
import { ArticleDetails } from "./ArticleDetails";
import { ScoreRing } from "./ReviewScore";

export function ReviewCard({ article, onPress }) {
  const isLargeText = useIsLargeText();
  return (
    <Card onPress={onPress}>
      <ArticleCover article={article} className="aspect-[5/2]" />
      <View className={`gap-3 p-3.5 ${isLargeText ? "" : "flex-row items-center"}`}>
        {article.score !== undefined && <ScoreRing score={article.score} />}
        <View className="shrink gap-1">
          <Typography variant="score">{article.title}</Typography>
          {article.summary !== "" && (
            <Typography variant="footnote" tone="textSecondary" numberOfLines={2}>
              {article.summary}
            </Typography>
          )}
          <ArticleDetails article={article} />
        </View>
      </View>
    </Card>
  );
}
