const { callApi, createMember } = require("./client");

/** Returns the sessions of two new members who are friends. */
async function createFriends() {
  const [session, friend] = await Promise.all([createMember(), createMember()]);
  await callApi(friend, "PUT", `/users/${session.user.id}/friend-request`);
  await callApi(session, "PUT", `/users/${friend.user.id}/friendship`);
  return { session, friend };
}

function sendMessage(sender, recipient, body) {
  return callApi(sender, "POST", "/messages", { recipientId: recipient.user.id, body });
}

/** Sends "Message 1" to "Message <messageCount>", and returns the messages. */
async function sendNumberedMessages(sender, recipient, messageCount) {
  const messages = [];
  for (let number = 1; number <= messageCount; number += 1) {
    messages.push(await sendMessage(sender, recipient, `Message ${number}`));
  }
  return messages;
}

module.exports = { createFriends, sendMessage, sendNumberedMessages };
