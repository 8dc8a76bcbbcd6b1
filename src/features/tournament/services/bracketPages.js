import { isMatchOver } from "@features/esport";
/** @import { Bracket } from "@shared/http/schema" */

const TREE_ROUND_COUNT = 3;
const TREE_LABEL = "Finals";
const SECTION_LABELS = { upper: "Upper bracket", lower: "Lower bracket", final: "Final" };

/** Returns `{ label, nodes }` for each distinct label, in the order of first appearance. */
export function groupNodes(nodes, getLabel) {
  const nodesByLabel = new Map();
  for (const node of nodes) {
    const label = getLabel(node);
    nodesByLabel.set(label, [...(nodesByLabel.get(label) ?? []), node]);
  }
  return Array.from(nodesByLabel, ([label, groupedNodes]) => ({ label, nodes: groupedNodes }));
}

/**
 * Splits a bracket into pages that fit a phone's width, and gives each node its `teamA` and `teamB`.
 * The last three rounds of a single elimination are one page with `isTree`.
 *
 * @param {Bracket} bracket
 */
export function buildBracketPages({ teams, nodes }, format) {
  function getPageLabel(node) {
    if (format === "double_elimination") return SECTION_LABELS[node.section];
    const isInTree =
      format === "single_elimination" && node.round > nodes.at(-1).round - TREE_ROUND_COUNT;
    return isInTree ? TREE_LABEL : node.stage;
  }

  const nodesWithTeams = nodes.map((node) => ({
    ...node,
    teamA: node.seedA && teams[node.seedA - 1],
    teamB: node.seedB && teams[node.seedB - 1],
  }));
  return groupNodes(nodesWithTeams, getPageLabel).map((page) => ({
    ...page,
    isTree: page.label === TREE_LABEL,
  }));
}

/** Returns the first page with a match to be played, or else the last page with a result. */
export function findCurrentPage(pages) {
  const isOpen = ({ match }) => match && !isMatchOver(match);
  return (
    pages.find(({ nodes }) => nodes.some(isOpen)) ??
    pages.findLast(({ nodes }) => nodes.some((node) => node.match)) ??
    pages[0]
  );
}
