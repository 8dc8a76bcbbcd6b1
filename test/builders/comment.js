import { buildParagraph, buildUserSummary, generateId } from "./common";

export function buildComment({ body = "Good game", ...fields } = {}) {
  return {
    id: generateId(),
    targetType: "match",
    targetId: generateId(),
    author: buildUserSummary(),
    body,
    bodyNodes: [buildParagraph(body)],
    plainText: body,
    createdAt: "2024-05-01T18:00:00Z",
    ...fields,
  };
}
