import { buildParagraph, buildUserSummary, generateId } from "./common";

const CREATED_AT = "2026-03-01T12:00:00Z";

export function buildArticle(fields) {
  return {
    id: generateId(),
    kind: "news",
    author: buildUserSummary(),
    title: "Cup final sells out",
    summary: "",
    category: "Esport",
    body: "Doors open at noon.",
    bodyNodes: [buildParagraph("Doors open at noon.")],
    isPublished: true,
    listedAt: CREATED_AT,
    readingMinutes: 1,
    commentCount: 0,
    revision: 1,
    ...fields,
  };
}

export function buildAd(fields) {
  return {
    id: generateId(),
    seller: buildUserSummary(),
    title: "144 Hz monitor",
    body: "Barely used.",
    bodyNodes: [buildParagraph("Barely used.")],
    price: "49.90",
    currency: "EUR",
    status: "active",
    photos: [],
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildFaq(title, body) {
  return { id: generateId(), title, body, bodyNodes: [buildParagraph(body)], position: 1 };
}

export function buildContactMessage(fields) {
  return {
    id: generateId(),
    email: "fox@example.org",
    subject: "Old account",
    message: "I was oldfox.",
    status: "open",
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildSearchResult(title, fields) {
  return {
    id: generateId(),
    title,
    titleParts: [{ text: title, isMatch: true }],
    snippet: "",
    snippetParts: [],
    user: buildUserSummary(),
    createdAt: CREATED_AT,
    replyCount: 0,
    ...fields,
  };
}
