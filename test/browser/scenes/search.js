module.exports = [{ name: "start", routeName: "GlobalSearch", path: "search" }];
