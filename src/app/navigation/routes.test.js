import { scenes } from "@test/browser/sceneList";
import { routes } from "./routes";

test("every route has a screenshot scene", () => {
  const coveredRouteNames = scenes.map((scene) => scene.routeName);

  expect(
    routes.map((route) => route.name).filter((name) => !coveredRouteNames.includes(name)),
  ).toEqual([]);
});
