/** Removes a listener and releases what it held. */
export type Unsubscribe = () => void;
