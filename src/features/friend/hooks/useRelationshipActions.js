import { useMutation } from "@tanstack/react-query";
import { confirmAction } from "@shared/components";
import { playHaptic } from "@shared/feedback";
import { queryClient } from "@shared/query";
import { buildRelationshipKey } from "../services/friendQueryKeys";
import {
  acceptFriendRequest,
  blockUser,
  deleteFriendship,
  sendFriendRequest,
  unblockUser,
} from "../services/friendRequests";

/** @param {{ id: string, username: string }} user */
export function useRelationshipActions(user) {
  const { mutate, isPending } = useMutation({
    mutationFn: ({ sendRequest, userId }) => sendRequest(userId),
    onSuccess: (relationship, { userId }) => {
      playHaptic("light");
      queryClient.setQueryData(buildRelationshipKey(userId), relationship);
    },
    // A relationship affects every feature: profiles, conversations, and whose content is visible.
    onSettled: () => {
      queryClient.invalidateQueries();
    },
  });

  const changeRelationship = (sendRequest) => mutate({ sendRequest, userId: user.id });

  async function confirmChange(sendRequest, confirmation) {
    if (await confirmAction(confirmation)) {
      changeRelationship(sendRequest);
    }
  }

  return {
    isPending,
    sendRequest: () => changeRelationship(sendFriendRequest),
    acceptRequest: () => changeRelationship(acceptFriendRequest),
    declineRequest: () => changeRelationship(deleteFriendship),
    withdrawRequest: () =>
      confirmChange(deleteFriendship, {
        title: "Withdraw your request?",
        message: `${user.username} hasn’t answered yet.`,
        confirmLabel: "Withdraw",
      }),
    removeFriend: () =>
      confirmChange(deleteFriendship, {
        title: `Remove ${user.username} from your friends?`,
        message: "Your conversation stays, but neither of you can write in it.",
        confirmLabel: "Remove",
      }),
    blockUser: () =>
      confirmChange(blockUser, {
        title: `Block ${user.username}?`,
        message:
          "You won’t see their posts, comments or messages, and they can’t contact you. Any friendship ends.",
        confirmLabel: "Block",
      }),
    unblockUser: () => changeRelationship(unblockUser),
  };
}
