/** A service that screens can watch. `revision` changes whenever anything it exposes does. */
export class Observable {
  private readonly listeners = new Set<() => void>();
  private changes = 0;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly revision = (): number => this.changes;

  protected changed(): void {
    this.changes += 1;
    this.listeners.forEach(listener => listener());
  }
}
