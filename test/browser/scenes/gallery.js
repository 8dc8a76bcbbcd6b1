const { executeSql } = require("../../realServer/client");

const findGalleryId = (titlePattern) =>
  executeSql(`SELECT id FROM galleries WHERE title LIKE '${titlePattern}'`);
const findPhotoId = () =>
  executeSql("SELECT id FROM memory_photos WHERE caption LIKE 'Two hundred%'");
const findDemoId = () =>
  executeSql(
    "SELECT id FROM demos WHERE event = 'National Cup' AND title = 'Tidewall vs Old Guard'",
  );
const buildAlbumPath = () => `galleries/${findGalleryId("Winter Cup")}`;

const staffScenes = [
  { name: "schedule", routeName: "PictureSchedule", path: "picture-schedule" },
  {
    name: "day-editor",
    routeName: "PictureDayEditor",
    path: () => `photos/${findPhotoId()}/schedule`,
  },
  {
    name: "memorial-editor",
    routeName: "GalleryEditor",
    path: () => `galleries/edit?kind=memoriam&galleryId=${findGalleryId("Eva%")}`,
  },
  {
    name: "photo-upload",
    routeName: "PhotoUpload",
    path: () => `${buildAlbumPath()}/add?kind=gallery`,
  },
  { name: "photo-editor", routeName: "PhotoEditor", path: () => `photos/${findPhotoId()}/edit` },
  { name: "video-editor", routeName: "VideoEditor", path: "memories/edit-video" },
  { name: "demo-editor", routeName: "DemoEditor", path: () => `demos/edit?demoId=${findDemoId()}` },
  {
    name: "video",
    routeName: "Memories",
    path: "memories",
    interact: (page) => page.getByRole("button", { name: /^Play Sugar Mill/ }).click(),
  },
].map((scene) => ({ ...scene, username: "nadequeen" }));

module.exports = [
  { name: "albums", routeName: "GalleryList", path: "galleries" },
  { name: "album", routeName: "Gallery", path: buildAlbumPath },
  {
    name: "viewer",
    routeName: "Gallery",
    path: buildAlbumPath,
    interact: (page) => page.getByRole("button", { name: /^The cup/ }).click(),
  },
  { name: "photo", routeName: "Photo", path: () => `photos/${findPhotoId()}` },
  { name: "memories", routeName: "Memories", path: "memories?year=2003" },
  { name: "memory-photos", routeName: "MemoryPhotos", path: "memories/photos" },
  { name: "demos", routeName: "DemoList", path: "demos" },
  { name: "demo", routeName: "Demo", path: () => `demos/${findDemoId()}` },
  { name: "memorials", routeName: "MemorialList", path: "memorials" },
  { name: "memorial", routeName: "Memorial", path: () => `memorials/${findGalleryId("Martin%")}` },
  { name: "suggestions", routeName: "TagSuggestions", path: "tag-suggestions" },
  { name: "tag-picker", routeName: "TagPicker", path: () => `tag/photo/${findPhotoId()}` },
  ...staffScenes,
];
