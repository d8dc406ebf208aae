export type Unsubscribe = () => void;

export interface Connectivity {
  /** Calls `listener` when the phone gains or loses a network. A network does not imply that the server answers. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface Lifecycle {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}
