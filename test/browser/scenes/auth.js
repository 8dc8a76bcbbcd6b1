module.exports = [{ name: "sign-in", routeName: "SignIn", path: "sign-in", username: null }];
