export interface Purchase {
  eventId: string;
  /** The store's proof of payment, which the server verifies. */
  receipt: string;
}

type PurchaseResult =
  | {status: 'purchased'; purchase: Purchase}
  | {status: 'declined'}
  | {status: 'unavailable'};

type RestoreResult =
  {status: 'restored'; purchases: Purchase[]} | {status: 'unavailable'};

/** Sells the flat fee through an app store. */
export interface Billing {
  purchaseFullPlan(eventId: string): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
}
