import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import {
  buildPage,
  buildParagraph,
  fakeServer,
  generateId,
  pressButton,
  renderScreen,
  waitForCachedText,
  waitForNavigation,
} from "@test";
import { useBookmarkStore } from "../store/useBookmarkStore";
import { BookScreen } from "./BookScreen";
import { ChapterScreen } from "./ChapterScreen";

const FIRST_CHAPTER = { id: generateId(), position: 1, title: "The cupboard" };
const CHAPTER = {
  id: generateId(),
  position: 2,
  title: "The mill",
  bodyNodes: [buildParagraph("It began.")],
};

beforeEach(() => act(async () => useBookmarkStore.setState({ bookmarksByReaderId: {} })));

async function openChapter(contentHeight) {
  fakeServer.setResponse("GET /book-chapters", buildPage([FIRST_CHAPTER, CHAPTER]));
  fakeServer.setResponse(`GET /book-chapters/${CHAPTER.id}`, CHAPTER);
  await renderScreen(ChapterScreen, { params: { chapterId: CHAPTER.id } });
  const scrollView = await screen.findByLabelText("Chapter text");
  await fireEventAsync(scrollView, "layout", { nativeEvent: { layout: { height: 800 } } });
  await fireEventAsync(scrollView, "contentSizeChange", 390, contentHeight);
  return scrollView;
}

test("reopens at the same fraction of a chapter that has become taller", async () => {
  await fireEventAsync.scroll(await openChapter(1800), {
    nativeEvent: { contentOffset: { y: 400 } },
  });
  await waitForCachedText(`"${CHAPTER.id}":0.4`);

  await openChapter(2800);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 800, animated: false });
});

test("continues the Book at the chapter opened last", async () => {
  await openChapter(1800);
  await renderScreen(BookScreen);

  await pressButton("Continue reading");

  expect(await waitForNavigation("Chapter")).toEqual({ chapterId: CHAPTER.id });
});

test("starts at the beginning for another user of the device", async () => {
  await openChapter(1800);

  await renderScreen(BookScreen, { user: null });

  expect(await screen.findByText("Start reading")).toBeOnTheScreen();
});
