import { act } from "@testing-library/react-native";
import { renderScreen } from "@test";
import { openScreen } from "../navigation";
import { BottomSheet } from "./BottomSheet";

test("closes when another screen opens over its own", async () => {
  const onClose = jest.fn();
  await renderScreen(() => <BottomSheet isOpen title="Sort by" onClose={onClose} />);
  expect(onClose).not.toHaveBeenCalled();

  await act(async () => openScreen("PreviousScreen"));

  expect(onClose).toHaveBeenCalledTimes(1);
});
