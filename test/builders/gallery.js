import { buildImage, generateId } from "./common";

export function buildStoredFile(fields) {
  const id = generateId();
  return {
    id,
    url: `http://api.test/media/${id}`,
    name: "final.dem",
    byteCount: 4404019,
    ...fields,
  };
}

export function buildPhoto(fields) {
  return {
    id: generateId(),
    galleryId: generateId(),
    image: buildImage(),
    year: 2003,
    caption: "Row C",
    ...fields,
  };
}

export function buildDemo(fields) {
  return {
    id: generateId(),
    title: "Old Guard vs Iron Rooks",
    event: "Winter final",
    map: "Archway",
    players: "",
    year: 2003,
    file: buildStoredFile(),
    ...fields,
  };
}
