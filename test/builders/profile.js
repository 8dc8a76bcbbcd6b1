import { buildParagraph, buildUserSummary, generateId } from "./common";

export function buildProfile(fields) {
  return {
    user: buildUserSummary({ username: "Brokkr" }),
    bio: "Holding B since dial-up.",
    joinedAt: "2002-03-09T19:00:00Z",
    isModerator: false,
    points: 8915,
    postCount: 14208,
    friendCount: 12,
    lobbyCount: 412,
    beerCount: 126,
    medalCount: 0,
    medals: [],
    hasBeerFromViewerToday: false,
    ...fields,
  };
}

export function buildGuestbookEntry(fields) {
  const body = "Rematch. Name the date.";
  return {
    id: generateId(),
    profileId: generateId(),
    author: buildUserSummary(),
    body,
    bodyNodes: [buildParagraph(body)],
    createdAt: "2024-01-09T19:00:00Z",
    ...fields,
  };
}
