import { View } from "react-native";
import { UserIdentity } from "@shared/components";
import { formatDateTime, joinDetails } from "@shared/format";
import { MarkupBody } from "@shared/markup";
import { GuestbookEntryMenu } from "./GuestbookEntryMenu";
/** @import * as Api from "@shared/http/schema" */

/** @param {{ item: Api.GuestbookEntry }} props */
export function GuestbookRow({ item: entry }) {
  return (
    <View className="gap-2 border-b border-borderSubtle px-4 py-3.5">
      <View className="-mr-2 flex-row items-center justify-between">
        <UserIdentity
          user={entry.author}
          detail={joinDetails(formatDateTime(entry.createdAt), entry.editedAt && "edited")}
        />
        <GuestbookEntryMenu key={entry.id} entry={entry} />
      </View>
      <MarkupBody nodes={entry.bodyNodes} />
    </View>
  );
}
