import { fireEventAsync, screen } from "@testing-library/react-native";

/** Waits for the one control with this role and accessible name, and presses it. */
export async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl("button", name);
}

/** Replaces the text of the input with this label. */
export async function typeText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Selects the first occurrence of fragment in the input with this label. */
export async function selectText(label, fragment) {
  const input = await screen.findByLabelText(label);
  const start = input.props.value.indexOf(fragment);
  await fireEventAsync(input, "selectionChange", {
    nativeEvent: { selection: { start, end: start + fragment.length } },
  });
}
