let idCount = 0;

export function generateId() {
  idCount += 1;
  return `00000000-0000-7000-8000-${String(idCount).padStart(12, "0")}`;
}

const CURRENT_USER_ID = generateId();

export function buildPage(items, nextCursor = null) {
  return { items, nextCursor };
}

export function buildUserSummary(fields) {
  return { id: generateId(), username: "m0th", goldNick: false, isDeleted: false, ...fields };
}

/** Without `id` in fields, this is the user whom renderScreen signs in by default. */
export function buildCurrentUser(fields) {
  return {
    id: CURRENT_USER_ID,
    username: "ecoTom",
    legacy: false,
    points: 0,
    role: "member",
    goldNick: false,
    ...fields,
  };
}

export function buildImage(fields) {
  const id = generateId();
  const url = `http://api.test/media/${id}`;
  return { id, url, thumbnailUrl: `${url}/thumbnail`, width: 800, height: 500, ...fields };
}

export function buildParagraph(text) {
  return { type: "paragraph", children: [{ type: "text", text }] };
}
