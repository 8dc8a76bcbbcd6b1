import { useRef, useState } from "react";

/** Edits a form field at the caret. Spread `inputProps` into the TextInput, and pass the result to FormatBar. */
export function useMarkupEditor({ ref, value, onChange }) {
  const selectionRef = useRef(null);
  // The selection is controlled only until the input confirms it; controlling it while typing moves the caret.
  const [requestedSelection, setRequestedSelection] = useState();

  /** Puts prefix and suffix around the selected text, or at the caret, and keeps that text selected. */
  function wrapSelection(prefix, suffix) {
    const { start, end } = selectionRef.current ?? { start: value.length, end: value.length };
    selectionRef.current = { start: start + prefix.length, end: end + prefix.length };
    setRequestedSelection(selectionRef.current);
    onChange(value.slice(0, start) + prefix + value.slice(start, end) + suffix + value.slice(end));
  }

  function handleSelectionChange({ nativeEvent }) {
    selectionRef.current = nativeEvent.selection;
    setRequestedSelection(undefined);
  }

  return {
    wrapSelection,
    insertText: (text) => wrapSelection(text, ""),
    inputProps: {
      ref,
      value,
      selection: requestedSelection,
      onChangeText: onChange,
      onSelectionChange: handleSelectionChange,
    },
  };
}
