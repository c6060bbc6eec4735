type Answer = (text: string) => unknown;

/** A notifier that records its calls and answers `sent`, unless a test scripts a card's answers. */
export function createRecordingNotifier() {
  function recorder() {
    const texts = new Map<string, string[]>();
    const scripts = new Map<string, Answer>();
    return {
      textsFor: (card: {id: string}) => texts.get(card.id) ?? [],
      answer: (card: {id: string}, script: Answer) =>
        scripts.set(card.id, script),
      async call(cardId: string, text: string) {
        texts.set(cardId, [...(texts.get(cardId) ?? []), text]);
        return scripts.has(cardId) ? scripts.get(cardId)(text) : 'sent';
      },
    };
  }
  const notifier = {
    updates: recorder(),
    messages: recorder(),
    findCard: undefined,
    factory({findCard}) {
      notifier.findCard ??= findCard;
      return {
        updatePass: notifier.updates.call,
        notify: notifier.messages.call,
      };
    },
  };
  return notifier;
}

/** An answer that the test gives when it chooses. */
export function heldAnswer() {
  let give;
  const given = new Promise(resolve => (give = resolve));
  return {script: () => given, give};
}
