module.exports = [{ name: "own", routeName: "OwnProfile", path: "profile" }];
