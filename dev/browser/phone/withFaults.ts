import {NetworkError, type ConnectApi} from '@countermark/contract';
import {SLOW_REPLY_SECONDS, switches} from '../shared/controls';

type Call<Args extends unknown[], Reply> = (...args: Args) => Promise<Reply>;

function requireConnection(): void {
  if (switches.offline.get()) {
    throw new NetworkError('unreachable');
  }
}

async function carryReply(): Promise<void> {
  if (switches.slow.get()) {
    await new Promise(done => setTimeout(done, SLOW_REPLY_SECONDS * 1000));
  }
  requireConnection();
}

function overLink<Args extends unknown[], Reply>(
  call: Call<Args, Reply>,
): Call<Args, Reply> {
  return async (...args) => {
    requireConnection();
    return call(...args).finally(carryReply);
  };
}

/** The server carries the call out, and the phone never hears that it did. */
function losable<Args extends unknown[], Reply>(
  call: Call<Args, Reply>,
): Call<Args, Reply> {
  return async (...args) => {
    const reply = await overLink(call)(...args);
    if (switches.loseNextReply.get()) {
      switches.loseNextReply.set(false);
      throw new NetworkError('timeout');
    }
    return reply;
  };
}

/** Puts the page's network switches between the app and the server. */
export function withFaults(connect: ConnectApi): ConnectApi {
  return connection => {
    const {auth, device, cards, events, stats, messages} = connect(connection);
    return {
      auth: {
        login: overLink(auth.login),
        requestResetCode: overLink(auth.requestResetCode),
        resetPassword: overLink(auth.resetPassword),
      },
      device: {
        register: overLink(device.register),
        status: overLink(device.status),
        sync: overLink(device.sync),
        change: overLink(device.change),
        unpair: overLink(device.unpair),
      },
      cards: {find: overLink(cards.find)},
      events: {
        send: losable(events.send),
        sendBatch: losable(events.sendBatch),
      },
      stats: {today: overLink(stats.today)},
      messages: {
        audience: overLink(messages.audience),
        send: losable(messages.send),
        history: overLink(messages.history),
      },
    };
  };
}
