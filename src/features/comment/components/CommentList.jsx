import MessageCircle from "lucide-react-native/icons/message-circle";
import { useRef, useState } from "react";
import { Keyboard } from "react-native";
import { EmptyPlaceholder, ListSkeleton, PaginatedList, QueryBoundary } from "@shared/components";
import { useDisclosure } from "@shared/hooks";
import { useCommentList } from "../hooks/useComments";
import { CommentBar } from "./CommentBar";
import { CommentItem } from "./CommentItem";
import { CommentMenu } from "./CommentMenu";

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
      <PaginatedList
        ref={listRef}
        query={{
          ...commentsQuery,
          refetch: () => Promise.all([commentsQuery.refetch(), onRefresh?.()]),
        }}
        data={commentsQuery.data ?? []}
        renderItem={({ item }) => <CommentItem comment={item} onOpenMenu={openMenu} />}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <QueryBoundary query={commentsQuery} skeleton={<ListSkeleton rowCount={3} />}>
            <EmptyPlaceholder
              isCompact
              icon={MessageCircle}
              title="No comments yet"
              message="Be the first to say something."
            />
          </QueryBoundary>
        }
      />
      <CommentBar target={target} onSent={showNewestComment} />
      {selectedComment && <CommentMenu comment={selectedComment} {...menu} />}
    </>
  );
}
