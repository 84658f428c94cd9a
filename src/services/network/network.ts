export interface Network {
  /** Reports the connection state now and after each change. */
  subscribeToConnection(listener: (isConnected: boolean) => void): () => void;
}
