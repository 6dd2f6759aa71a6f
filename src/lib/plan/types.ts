export type ProductId = 'monthly' | 'yearly' | 'lifetime';

export interface Entitlement {
  plan: 'free' | ProductId;
  status: 'none' | 'trial' | 'active' | 'expired';
  /** Milliseconds since the Unix epoch; null if the store reports no date. */
  expiresAt: number | null;
}

/** A free-plan limit or Pro feature that leads to the Pro screen. */
export type ProFeature =
  | 'words'
  | 'explanations'
  | 'readingAssist'
  | 'readAlong'
  | 'autoTurn'
  | 'ambientSound'
  | 'history'
  | 'export';
