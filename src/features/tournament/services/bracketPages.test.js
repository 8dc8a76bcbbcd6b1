import { buildBracketNode } from "@test/builders/tournament";
import { buildBracketPages, findCurrentPage } from "./bracketPages";

function buildPagesOf32Teams(matchesByRound = {}) {
  const nodes = [16, 8, 4, 2, 1].flatMap((nodeCount, index) =>
    Array.from({ length: nodeCount }, () =>
      buildBracketNode({
        round: index + 1,
        stage: `Round of ${2 * nodeCount}`,
        match: matchesByRound[index + 1],
      }),
    ),
  );
  return buildBracketPages({ teams: [], nodes }, "single_elimination");
}

test("splits 32 teams into two rounds and the tree of the last eight", () => {
  expect(buildPagesOf32Teams().map(({ label, nodes }) => `${label}: ${nodes.length}`)).toEqual([
    "Round of 32: 16",
    "Round of 16: 8",
    "Finals: 7",
  ]);
});

test("opens on the first round with an open match", () => {
  const pages = buildPagesOf32Teams({ 1: { status: "finished" }, 2: { status: "live" } });

  expect(findCurrentPage(pages).label).toBe("Round of 16");
});
