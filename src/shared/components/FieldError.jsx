import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { Typography } from "./Typography";

/** Renders nothing without a message. Screen readers announce a new one. */
export function FieldError({ message, className = "" }) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <Typography role="alert" variant="footnote" tone="danger" className={className}>
      {message}
    </Typography>
  );
}
