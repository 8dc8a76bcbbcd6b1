import { SuggestionBanner } from "@features/gallery";
import { useIsOwnProfile } from "../hooks/useProfileQueries";

export function SuggestionPanel({ user }) {
  return useIsOwnProfile(user.id) && <SuggestionBanner className="mx-4 my-3" />;
}
