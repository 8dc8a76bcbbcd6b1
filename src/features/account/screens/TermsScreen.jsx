import { ScrollView, View } from "react-native";
import { GroupLabel, RowCard, Screen, ScreenHeader, Typography } from "@shared/components";
import { TERMS_SECTIONS } from "../services/termsSections";

export function TermsScreen() {
  return (
    <Screen header={<ScreenHeader title="Terms and privacy" />}>
      <ScrollView contentContainerClassName="px-4 pb-6">
        {TERMS_SECTIONS.map(({ title, paragraphs }) => (
          <View key={title}>
            <GroupLabel title={title} />
            <RowCard>
              {paragraphs.map(({ heading, text }) => (
                <View key={heading} className="gap-1 px-4 py-3">
                  <Typography role="heading" variant="bodyBold">
                    {heading}
                  </Typography>
                  <Typography tone="textSecondary">{text}</Typography>
                </View>
              ))}
            </RowCard>
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}
