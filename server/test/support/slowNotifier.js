import {setTimeout as sleep} from 'node:timers/promises';

// A module for PASS_NOTIFIER_MODULE. Like a real one, it keeps a handle open.
export default function createNotifier({findCard}) {
  setInterval(() => {}, 60_000);
  async function send(cardId, text) {
    const {serial} = await findCard(cardId);
    console.log(JSON.stringify({wallet: serial, text}));
    await sleep(500);
    return 'sent';
  }
  return {updatePass: send, notify: send};
}
