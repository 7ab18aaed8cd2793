/** Holds the latest incoming link until a screen can handle it, which may be after sign-in. */
export class LinkQueue {
  #pendingUrl: string | null = null;
  #listener: ((url: string) => void) | null = null;

  pushUrl(url: string): void {
    if (this.#listener === null) {
      this.#pendingUrl = url;
    } else {
      this.#listener(url);
    }
  }

  takePendingUrl(): string | null {
    const url = this.#pendingUrl;
    this.#pendingUrl = null;
    return url;
  }

  /** Returns a function that unsubscribes. */
  subscribe(listener: (url: string) => void): () => void {
    this.#listener = listener;
    return () => {
      this.#listener = null;
    };
  }
}
