import { GALLERY_KEY, TAGS_KEY } from "./galleryQueryKeys";

const buildResource = (path, rootKey = GALLERY_KEY) => ({ path, rootKey });

export const GALLERIES = buildResource("/galleries");
export const PHOTOS = buildResource("/photos");
export const PICTURE_SCHEDULE = buildResource("/picture-schedule");
export const MEMORY_PHOTOS = buildResource("/memories/photos");
export const VIDEOS = buildResource("/memory-videos");
export const DEMOS = buildResource("/demos");
export const USER_TAGS = buildResource("/user-tags", TAGS_KEY);
export const TAG_SUGGESTIONS = buildResource("/tag-suggestions", TAGS_KEY);

export const buildGalleryPhotosResource = (galleryId) =>
  buildResource(`/galleries/${galleryId}/photos`);
