import { Card, TileGrid, Typography } from "@shared/components";
import { formatNumber } from "@shared/format";

/** @param {{ statistics: [label: string, value: number | string][], columnCount?: number }} props */
export function StatisticTiles({ statistics, columnCount = statistics.length }) {
  return (
    <TileGrid columnCount={columnCount}>
      {statistics.map(([label, value], index) => (
        <Card key={index} accessible className="grow items-center px-2 py-3">
          <Typography variant="display">
            {typeof value === "number" ? formatNumber(value) : value}
          </Typography>
          <Typography variant="metadata" tone="textMuted" className="text-center">
            {label}
          </Typography>
        </Card>
      ))}
    </TileGrid>
  );
}
