export interface Push {
  conversationId: string;
  /** The message that it announces. */
  messageId: string;
  title: string;
  body: string;
}

/** How the app hears of new messages. A push vendor would be another implementation of this. */
export interface PushGateway {
  register(token: string): Promise<void>;
  unregister(): Promise<void>;
  /** Returns the function that removes the handler. */
  onReceive(handler: (push: Push) => void): () => void;
}
