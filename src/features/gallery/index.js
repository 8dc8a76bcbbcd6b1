export { PhotoTile } from "./components/PhotoTile";
export { PhotoStrip } from "./components/PhotoStrip";
export { DemoRow } from "./components/DemoTable";
export { SuggestionBanner } from "./components/SuggestionBanner";
export { galleryRoutes } from "./routes";
export { FeaturedPicture } from "./components/FeaturedPicture";
