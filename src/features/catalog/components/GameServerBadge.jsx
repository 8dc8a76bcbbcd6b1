import { StatusBadge } from "@shared/components";

const STATUS_BADGES = {
  online: { label: "Online", variant: "accent" },
  offline: { label: "Offline", variant: "danger" },
  unknown: { label: "Checking", variant: "neutral" },
};

export function GameServerBadge({ status }) {
  return <StatusBadge {...STATUS_BADGES[status]} />;
}
