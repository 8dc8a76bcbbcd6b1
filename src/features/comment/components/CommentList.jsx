import MessageCircle from "lucide-react-native/icons/message-circle";
import { useRef, useState } from "react";
import { Keyboard, View } from "react-native";
import { HeadedList, ListSkeleton } from "@shared/components";
import { useDisclosure } from "@shared/hooks";
import { useCommentList } from "../hooks/useComments";
import { CommentBar } from "./CommentBar";
import { CommentItem } from "./CommentItem";
import { CommentMenu } from "./CommentMenu";

const EMPTY_STATE = {
  isCompact: true,
  icon: MessageCircle,
  title: "No comments yet",
  message: "Be the first to say something.",
};

/**
 * The comments on one row, newest first, above their input bar. It fills a `<Screen isKeyboardAvoiding>`.
 * `header` is an element that scrolls above the comments, and `onRefresh` reloads it on a pull.
 */
export function CommentList({ targetType, targetId, header, onRefresh }) {
  const target = { targetType, targetId };
  const commentsQuery = useCommentList(target);
  const listRef = useRef(null);
  const menu = useDisclosure();
  const [selectedComment, setSelectedComment] = useState(null);

  function openMenu(comment) {
    setSelectedComment(comment);
    menu.onOpen();
  }

  function showNewestComment() {
    Keyboard.dismiss();
    listRef.current?.scrollToIndex({ index: 0, animated: true, viewPosition: 0.5 });
  }

  return (
    <>
      <HeadedList
        ref={listRef}
        query={commentsQuery}
        header={header}
        skeleton={<ListSkeleton rowCount={3} />}
        emptyState={EMPTY_STATE}
        renderItem={({ item }) => <CommentItem comment={item} onOpenMenu={openMenu} />}
        onRefresh={onRefresh}
      />
      <View className="border-t border-borderSubtle">
        <CommentBar target={target} onSent={showNewestComment} />
      </View>
      {selectedComment && <CommentMenu comment={selectedComment} {...menu} />}
    </>
  );
}
