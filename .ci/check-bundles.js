// Fails when a source map of the exported release bundles lists a file of dev/ or test/.
const fs = require("node:fs");
const path = require("node:path");

const NON_RELEASE_SOURCE = /^\/?(dev|test)\/|^\/?src\/.*\.test\.jsx?$/;

for (const platform of ["ios", "android"]) {
  const bundleDirectory = path.join(process.argv[2], "_expo/static/js", platform);
  const mapFileName = fs.readdirSync(bundleDirectory).find((name) => name.endsWith(".map"));
  const mapPath = path.join(bundleDirectory, mapFileName);
  const { sources } = JSON.parse(fs.readFileSync(mapPath, "utf8"));
  if (!sources.some((source) => /^\/?src\/app\/App\.jsx$/.test(source))) {
    throw new Error(`${mapPath} does not list src/app/App.jsx relative to the project root`);
  }
  const nonReleaseSources = sources.filter((source) => NON_RELEASE_SOURCE.test(source));
  if (nonReleaseSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${nonReleaseSources.join(", ")}`);
  }
  const megabytes = fs.statSync(mapPath.replace(/\.map$/, "")).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(1)} MB, ${sources.length} modules, no dev code`);
}
