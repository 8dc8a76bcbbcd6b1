export const GALLERY_KEY = ["gallery"];
export const TAGS_KEY = [...GALLERY_KEY, "tags"];
export const PICTURE_OF_DAY_KEY = [...GALLERY_KEY, "pictureOfDay"];

export const buildMemoryCountsKey = (year) => [...GALLERY_KEY, "memoryCounts", year];
