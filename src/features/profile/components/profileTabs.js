import BookOpen from "lucide-react-native/icons/book-open";
import FilePlay from "lucide-react-native/icons/file-play";
import Images from "lucide-react-native/icons/images";
import MessageSquare from "lucide-react-native/icons/message-square";
import Swords from "lucide-react-native/icons/swords";
import UsersRound from "lucide-react-native/icons/users-round";
import { DemoRow, PhotoTile } from "@features/gallery";
import { DetailsPanel } from "./DetailsPanel";
import { FriendRow } from "./FriendRow";
import { GuestbookPanel } from "./GuestbookPanel";
import { GuestbookRow } from "./GuestbookRow";
import { StoryPanel } from "./StoryPanel";
import { SuggestionPanel } from "./SuggestionPanel";
import { UserLobbyRow } from "./UserLobbyRow";
import { UserPostRow } from "./UserPostRow";

/**
 * A tab has a `Panel`, which receives `user`, a list, or both. The list loads `/users/{id}/{listName}`,
 * passes each `item` to `Row`, in `columnCount` columns, and otherwise shows `emptyState`.
 */
export const PROFILE_TABS = [
  { value: "gear", label: "Gear", Panel: DetailsPanel },
  { value: "story", label: "Story", Panel: StoryPanel },
  {
    value: "guestbook",
    label: "Guestbook",
    Panel: GuestbookPanel,
    listName: "guestbook-entries",
    Row: GuestbookRow,
    emptyState: {
      icon: BookOpen,
      title: "No entries yet",
      message: "The first page is still blank.",
    },
  },
  {
    value: "friends",
    label: "Friends",
    listName: "friends",
    Row: FriendRow,
    emptyState: {
      icon: UsersRound,
      title: "No friends yet",
      message: "Add friend is on every member’s profile.",
    },
  },
  {
    value: "demos",
    label: "Demos",
    Panel: SuggestionPanel,
    listName: "demos",
    Row: DemoRow,
    emptyState: {
      icon: FilePlay,
      title: "No demos yet",
      message: "Confirmed tags in Memories appear here.",
    },
  },
  {
    value: "photos",
    label: "Photos",
    Panel: SuggestionPanel,
    listName: "photos",
    Row: PhotoTile,
    columnCount: 3,
    emptyState: {
      icon: Images,
      title: "No photos yet",
      message: "Confirmed tags in Memories and Galleries appear here.",
    },
  },
  {
    value: "lobbies",
    label: "5v5",
    listName: "lobby-results",
    Row: UserLobbyRow,
    emptyState: {
      icon: Swords,
      title: "No 5v5 games yet",
      message: "Finished lobbies appear here.",
    },
  },
  {
    value: "posts",
    label: "Posts",
    listName: "posts",
    Row: UserPostRow,
    emptyState: {
      icon: MessageSquare,
      title: "No posts to show",
      message: "Forum posts appear here.",
    },
  },
];
