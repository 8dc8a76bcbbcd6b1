const { execFileSync, spawn } = require("node:child_process");
const { once } = require("node:events");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

const SERVER_DIRECTORY = path.join(__dirname, "../../server");
const ADMIN_DATABASE_URL = process.env.TEST_DATABASE_URL ?? "postgres:///postgres";

function waitForPort(serverProcess) {
  return new Promise((resolve, reject) => {
    serverProcess.on("exit", (code) =>
      reject(new Error(`The dev server exited with code ${code}`)),
    );
    serverProcess.stdout.on("data", (output) => {
      const match = /listening on port (\d+)/.exec(output);
      if (match) resolve(match[1]);
    });
  });
}

/**
 * Starts the Go dev server on a new seeded database and a free port, and publishes both
 * in the environment for client.js. Returns the function that stops it and drops the database.
 */
async function startRealServer() {
  const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "homespawn-"));
  const binaryPath = path.join(temporaryDirectory, "dev-server");
  execFileSync("go", ["build", "-o", binaryPath, "./dev"], {
    cwd: SERVER_DIRECTORY,
    stdio: "inherit",
  });

  const databaseName = `homespawn_test_${process.pid}_${Date.now()}`;
  const databaseUrl = Object.assign(new URL(ADMIN_DATABASE_URL), { pathname: databaseName }).href;
  const serverProcess = spawn(binaryPath, {
    cwd: SERVER_DIRECTORY,
    stdio: ["ignore", "pipe", "inherit"],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HTTP_ADDRESS: "127.0.0.1:0",
      MEDIA_DIRECTORY: path.join(temporaryDirectory, "media"),
      PUBLIC_URL: "",
      S3_BUCKET: "",
      LOGIN_RATE_LIMIT: "100000",
      WRITE_RATE_LIMIT: "100000",
    },
  });

  async function stopRealServer() {
    if (serverProcess.kill("SIGKILL")) await once(serverProcess, "exit");
    execFileSync("psql", [
      ADMIN_DATABASE_URL,
      "--command",
      `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`,
    ]);
    fs.rmSync(temporaryDirectory, { recursive: true });
  }

  try {
    process.env.REAL_SERVER_URL = `http://127.0.0.1:${await waitForPort(serverProcess)}`;
  } catch (error) {
    await stopRealServer();
    throw error;
  }
  process.env.REAL_SERVER_DATABASE_URL = databaseUrl;
  return stopRealServer;
}

module.exports = { startRealServer };
