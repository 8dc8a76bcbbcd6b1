const { once } = require("node:events");
const http = require("node:http");
const path = require("node:path");
const sirv = require("sirv");
const { startRealServer } = require("../realServer/process");

const PREVIEW_DIRECTORY = path.join(__dirname, "../../dev/dist");

/** Starts the real server and serves the output of `npm run build:preview`. Returns the teardown. */
module.exports = async () => {
  const stopRealServer = await startRealServer();
  const previewServer = http
    .createServer(sirv(PREVIEW_DIRECTORY, { single: true, dotfiles: true }))
    .listen(0, "127.0.0.1");
  await once(previewServer, "listening");
  process.env.PREVIEW_URL = `http://127.0.0.1:${previewServer.address().port}`;

  return async () => {
    previewServer.close();
    await stopRealServer();
  };
};
