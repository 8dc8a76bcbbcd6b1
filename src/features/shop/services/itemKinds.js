/** Texts by the API's ShopItemKind. */
export const ITEM_KINDS = {
  hat: {
    label: "Hat",
    formatName: (name) => `${name} hat`,
    description: "It shows on your avatar everywhere. Swap it any time.",
    equipLabel: "Wear it",
    unequipLabel: "Take it off",
    equippedLabel: "Wearing",
  },
  other: {
    label: "Profile cover",
    formatName: (name) => `${name} cover`,
    description: "It shows at the top of your profile. Swap it any time.",
    equipLabel: "Use it",
    unequipLabel: "Remove it",
    equippedLabel: "In use",
  },
  gold_nick: {
    label: "Gold nickname",
    formatName: () => "gold nickname",
    description: "Your name turns gold wherever it appears.",
    equippedLabel: "Owned",
  },
};
