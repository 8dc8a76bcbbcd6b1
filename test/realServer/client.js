const { execFileSync } = require("node:child_process");
const { randomUUID } = require("node:crypto");

const SEED_PASSWORD = "homespawn-dev";

/** Runs SQL on the real server's database and returns its output. Refer to a variable as :'name'. */
function executeSql(statement, variables = {}) {
  const variableArguments = Object.entries({ ON_ERROR_STOP: 1, ...variables }).map(
    ([name, value]) => `--set=${name}=${value}`,
  );
  const psqlArguments = [
    process.env.REAL_SERVER_DATABASE_URL,
    "--no-psqlrc",
    "--quiet",
    "--tuples-only",
    "--no-align",
  ];
  return execFileSync("psql", [...psqlArguments, ...variableArguments], {
    input: statement,
    encoding: "utf8",
  }).trim();
}

/** Sends a request as session, or as a guest when it is null, and returns the body. Throws on an error status. */
async function callApi(session, method, path, body) {
  const response = await fetch(process.env.REAL_SERVER_URL + path, {
    method,
    headers: {
      "Content-Type": "application/json",
      ...(session && { Authorization: `Bearer ${session.token}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  }
  return text === "" ? undefined : JSON.parse(text);
}

/** Returns a session, `{ token, user }`. */
function signIn(username, password = SEED_PASSWORD) {
  return callApi(null, "POST", "/auth/login", { username, password });
}

/** Inserts a user with a unique name and the role and credential of a seeded user. Returns the name. */
function cloneUser(seededUsername) {
  const id = randomUUID();
  const username = `user_${id.slice(0, 8)}`;
  executeSql(
    `INSERT INTO users (id, username, username_key, role, legacy)
     SELECT :'id', :'username', :'username', role, legacy FROM users WHERE username = :'seededUsername';
     INSERT INTO credentials (user_id, scheme, hash, salt, charset, input_transform)
     SELECT :'id', scheme, hash, salt, charset, input_transform
     FROM credentials JOIN users ON users.id = user_id WHERE username = :'seededUsername'`,
    { id, username, seededUsername },
  );
  return username;
}

/** Returns the session of a new member. */
function createMember() {
  return signIn(cloneUser("ecoTom"));
}

module.exports = { callApi, cloneUser, createMember, executeSql, signIn };
