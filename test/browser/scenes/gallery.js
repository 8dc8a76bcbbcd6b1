const { buildPath } = require("../scenePaths");

const ALBUM = "galleries WHERE title = 'Winter Cup'";
const PHOTO = "memory_photos WHERE caption LIKE 'Two hundred%'";
const DEMO = "demos WHERE event = 'National Cup' AND title = 'Tidewall vs Old Guard'";

const staffScenes = [
  { name: "schedule", routeName: "PictureSchedule", path: "picture-schedule" },
  {
    name: "day-editor",
    routeName: "PictureDayEditor",
    path: buildPath("photos/:id/schedule", PHOTO),
  },
  {
    name: "memorial-editor",
    routeName: "GalleryEditor",
    path: buildPath(
      "galleries/edit?kind=memoriam&galleryId=:id",
      "galleries WHERE title LIKE 'Eva%'",
    ),
  },
  {
    name: "photo-upload",
    routeName: "PhotoUpload",
    path: buildPath("galleries/:id/add?kind=gallery", ALBUM),
  },
  { name: "photo-editor", routeName: "PhotoEditor", path: buildPath("photos/:id/edit", PHOTO) },
  { name: "video-editor", routeName: "VideoEditor", path: "memories/edit-video" },
  { name: "demo-editor", routeName: "DemoEditor", path: buildPath("demos/edit?demoId=:id", DEMO) },
  {
    name: "video",
    routeName: "Memories",
    path: "memories",
    interact: (page) => page.getByRole("button", { name: /^Play Sugar Mill/ }).click(),
  },
].map((scene) => ({ ...scene, username: "nadequeen" }));

module.exports = [
  { name: "albums", routeName: "GalleryList", path: "galleries" },
  { name: "album", routeName: "Gallery", path: buildPath("galleries/:id", ALBUM) },
  {
    name: "viewer",
    routeName: "Gallery",
    path: buildPath("galleries/:id", ALBUM),
    interact: (page) => page.getByRole("button", { name: /^The cup/ }).click(),
  },
  { name: "photo", routeName: "Photo", path: buildPath("photos/:id", PHOTO) },
  { name: "memories", routeName: "Memories", path: "memories?year=2003" },
  { name: "memory-photos", routeName: "MemoryPhotos", path: "memories/photos" },
  { name: "demos", routeName: "DemoList", path: "demos" },
  { name: "demo", routeName: "Demo", path: buildPath("demos/:id", DEMO) },
  { name: "memorials", routeName: "MemorialList", path: "memorials" },
  {
    name: "memorial",
    routeName: "Memorial",
    path: buildPath("memorials/:id", "galleries WHERE title LIKE 'Martin%'"),
  },
  { name: "suggestions", routeName: "TagSuggestions", path: "tag-suggestions" },
  { name: "tag-picker", routeName: "TagPicker", path: buildPath("tag/photo/:id", PHOTO) },
  ...staffScenes,
];
