export interface Network {
  /** Reports changes of connectivity. Returns a function that removes `listener`. */
  addListener(listener: (isConnected: boolean) => void): () => void;
}
