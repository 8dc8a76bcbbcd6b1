import { View } from "react-native";
import { PressableArea, Typography } from "@shared/components";
import { useIsLargeText } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { ArticleCover } from "./ArticleCover";
import { ArticleDetails } from "./ArticleDetails";
/** @import { ArticleSummary } from "@shared/http/schema" */

/**
 * A row without a gutter. By default a press opens the article.
 *
 * @param {{ article: ArticleSummary, className?: string, onPress?(): void }} props
 */
export function NewsRow({
  article,
  className = "",
  onPress = () => openScreen("Article", { articleId: article.id }),
}) {
  const isLargeText = useIsLargeText();
  return (
    <PressableArea
      className={`gap-3 ${isLargeText ? "" : "flex-row items-center"} ${className}`}
      onPress={onPress}
    >
      <ArticleCover article={article} className="h-[66px] w-[104px] rounded-thumbnail" />
      <View className="shrink gap-1">
        <Typography variant="bodyBold" numberOfLines={isLargeText ? undefined : 3}>
          {article.title}
        </Typography>
        <ArticleDetails article={article} />
      </View>
    </PressableArea>
  );
}
