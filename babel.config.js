const path = require("node:path");

module.exports = (api) => {
  api.cache(true);
  const alias = {
    "@app": path.join(__dirname, "src/app"),
    "@features": path.join(__dirname, "src/features"),
    "@shared": path.join(__dirname, "src/shared"),
    "@test": path.join(__dirname, "test"),
  };
  return {
    presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
    plugins: [["module-resolver", { alias }]],
  };
};
