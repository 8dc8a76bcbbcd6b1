export { DemoRow } from "./components/DemoTable";
export { FeaturedPicture } from "./components/FeaturedPicture";
export { PhotoStrip } from "./components/PhotoStrip";
export { PhotoTile } from "./components/PhotoTile";
export { SuggestionBanner } from "./components/SuggestionBanner";
export { galleryRoutes } from "./routes";
