import { SLIDE_UP_OPTIONS } from "@shared/navigation";
import { DemoEditorScreen } from "./screens/DemoEditorScreen";
import { DemoListScreen } from "./screens/DemoListScreen";
import { DemoScreen } from "./screens/DemoScreen";
import { GalleryEditorScreen } from "./screens/GalleryEditorScreen";
import { GalleryListScreen } from "./screens/GalleryListScreen";
import { GalleryScreen } from "./screens/GalleryScreen";
import { MemorialListScreen } from "./screens/MemorialListScreen";
import { MemorialScreen } from "./screens/MemorialScreen";
import { MemoriesScreen } from "./screens/MemoriesScreen";
import { MemoryPhotosScreen } from "./screens/MemoryPhotosScreen";
import { PhotoEditorScreen } from "./screens/PhotoEditorScreen";
import { PhotoScreen } from "./screens/PhotoScreen";
import { PhotoUploadScreen } from "./screens/PhotoUploadScreen";
import { PictureDayEditorScreen } from "./screens/PictureDayEditorScreen";
import { PictureScheduleScreen } from "./screens/PictureScheduleScreen";
import { TagPickerScreen } from "./screens/TagPickerScreen";
import { TagSuggestionsScreen } from "./screens/TagSuggestionsScreen";
import { VideoEditorScreen } from "./screens/VideoEditorScreen";

export const galleryRoutes = [
  { name: "GalleryList", component: GalleryListScreen, path: "galleries", tab: "HomeTab" },
  { name: "Gallery", component: GalleryScreen, path: "galleries/:galleryId", tab: "HomeTab" },
  { name: "Photo", component: PhotoScreen, path: "photos/:photoId" },
  {
    name: "PictureSchedule",
    component: PictureScheduleScreen,
    path: "picture-schedule",
    tab: "HomeTab",
  },
  {
    name: "Memories",
    component: MemoriesScreen,
    path: "memories",
    tab: "HomeTab",
    parse: { year: Number },
  },
  {
    name: "MemoryPhotos",
    component: MemoryPhotosScreen,
    path: "memories/photos",
    tab: "HomeTab",
    parse: { year: Number },
  },
  {
    name: "DemoList",
    component: DemoListScreen,
    path: "demos",
    tab: "HomeTab",
    parse: { year: Number },
  },
  { name: "Demo", component: DemoScreen, path: "demos/:demoId" },
  { name: "MemorialList", component: MemorialListScreen, path: "memorials", tab: "HomeTab" },
  { name: "Memorial", component: MemorialScreen, path: "memorials/:galleryId" },
  {
    name: "TagSuggestions",
    component: TagSuggestionsScreen,
    path: "tag-suggestions",
    tab: "HomeTab",
  },
  {
    name: "TagPicker",
    component: TagPickerScreen,
    path: "tag/:targetType/:targetId",
    options: SLIDE_UP_OPTIONS,
  },
  {
    name: "GalleryEditor",
    component: GalleryEditorScreen,
    path: "galleries/edit",
    options: SLIDE_UP_OPTIONS,
  },
  {
    name: "PhotoUpload",
    component: PhotoUploadScreen,
    path: "galleries/:galleryId/add",
    options: SLIDE_UP_OPTIONS,
  },
  {
    name: "PhotoEditor",
    component: PhotoEditorScreen,
    path: "photos/:photoId/edit",
    options: SLIDE_UP_OPTIONS,
  },
  {
    name: "PictureDayEditor",
    component: PictureDayEditorScreen,
    path: "photos/:photoId/schedule",
    options: SLIDE_UP_OPTIONS,
  },
  {
    name: "VideoEditor",
    component: VideoEditorScreen,
    path: "memories/edit-video",
    options: SLIDE_UP_OPTIONS,
  },
  {
    name: "DemoEditor",
    component: DemoEditorScreen,
    path: "demos/edit",
    options: SLIDE_UP_OPTIONS,
  },
];
