import Clock from "lucide-react-native/icons/clock";
import { View } from "react-native";
import { Card, Icon, Typography } from "@shared/components";
import { joinDetails } from "@shared/format";
import { ArticleCover } from "./ArticleCover";

export function GuideTile({ article, onPress }) {
  return (
    <Card className="grow" onPress={onPress}>
      <ArticleCover article={article} className="aspect-video" />
      <View className="grow gap-1 p-3">
        <Typography variant="overline" tone="textAccent">
          {article.category}
        </Typography>
        <Typography variant="bodyBold" className="grow">
          {article.title}
        </Typography>
        <View className="flex-row items-center gap-1 pt-1">
          <Icon icon={Clock} size={12} tone="textMuted" />
          <Typography variant="metadata" tone="textMuted" className="shrink">
            {joinDetails(`${article.readingMinutes} min read`, !article.isPublished && "Draft")}
          </Typography>
        </View>
      </View>
    </Card>
  );
}
