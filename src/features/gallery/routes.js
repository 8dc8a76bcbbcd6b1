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

const tab = "HomeTab";
const options = SLIDE_UP_OPTIONS;
const parse = { year: Number };

export const galleryRoutes = [
  { name: "GalleryList", component: GalleryListScreen, path: "galleries", tab },
  { name: "Gallery", component: GalleryScreen, path: "galleries/:galleryId", tab },
  { name: "Photo", component: PhotoScreen, path: "photos/:photoId" },
  { name: "PictureSchedule", component: PictureScheduleScreen, path: "picture-schedule", tab },
  { name: "Memories", component: MemoriesScreen, path: "memories", tab, parse },
  { name: "MemoryPhotos", component: MemoryPhotosScreen, path: "memories/photos", tab, parse },
  { name: "DemoList", component: DemoListScreen, path: "demos", tab, parse },
  { name: "Demo", component: DemoScreen, path: "demos/:demoId" },
  { name: "MemorialList", component: MemorialListScreen, path: "memorials", tab },
  { name: "Memorial", component: MemorialScreen, path: "memorials/:galleryId" },
  { name: "TagSuggestions", component: TagSuggestionsScreen, path: "tag-suggestions", tab },
  { name: "TagPicker", component: TagPickerScreen, path: "tag/:targetType/:targetId", options },
  { name: "GalleryEditor", component: GalleryEditorScreen, path: "galleries/edit", options },
  { name: "PhotoUpload", component: PhotoUploadScreen, path: "galleries/:galleryId/add", options },
  { name: "PhotoEditor", component: PhotoEditorScreen, path: "photos/:photoId/edit", options },
  {
    name: "PictureDayEditor",
    component: PictureDayEditorScreen,
    path: "photos/:photoId/schedule",
    options,
  },
  { name: "VideoEditor", component: VideoEditorScreen, path: "memories/edit-video", options },
  { name: "DemoEditor", component: DemoEditorScreen, path: "demos/edit", options },
];
