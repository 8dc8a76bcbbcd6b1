import { UserIdentity } from "@shared/components";

export function FriendRow({ item: friend }) {
  return <UserIdentity user={friend} className="border-b border-borderSubtle px-4 py-3.5" />;
}
