// Runs the command in its arguments while the real server is up.
const { spawn } = require("node:child_process");
const { once } = require("node:events");
const { startRealServer } = require("./process");

async function runCommand([command, ...commandArguments]) {
  const stopRealServer = await startRealServer();
  try {
    const [exitCode] = await once(spawn(command, commandArguments, { stdio: "inherit" }), "exit");
    process.exitCode = exitCode ?? 1;
  } finally {
    await stopRealServer();
  }
}

runCommand(process.argv.slice(2));
