export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export type BillingFailure = 'cancelled' | 'awaitingApproval' | 'error';

export type BillingResult =
  | { readonly status: 'owned'; readonly receiptId: string }
  | { readonly status: 'failed'; readonly reason: BillingFailure }
  | { readonly status: 'not-found' };

export interface Billing {
  /** True when no store is involved and nothing is charged. */
  readonly isTest: boolean;
  purchase(): Promise<BillingResult>;
  restore(): Promise<BillingResult>;
  getStatus(): Promise<BillingResult>;
  /** The store's own text for the price, in the user's currency. */
  getPrice(): Promise<string | undefined>;
  /** Reports a purchase that completes with no call waiting, such as one approved later. */
  watch(onOwned: (result: BillingResult) => void): () => void;
}

export interface AdSlot {
  load(): Promise<'ready' | 'unavailable'>;
}

export interface TextFile {
  readonly name: string;
  readonly contents: string;
  readonly mimeType: string;
  /** The iOS name for the type. */
  readonly uti: string;
}

export type ShareOutcome = 'shared' | 'unavailable';

export interface Sharer {
  shareFile(file: TextFile): Promise<ShareOutcome>;
  sharePdf(name: string, html: string): Promise<ShareOutcome>;
}

/** A file that the user chose. Its size is known before it is read. */
export interface PickedFile {
  readonly bytes: number;
  readonly text: () => Promise<string>;
}

export interface Services {
  readonly storage: KeyValueStorage;
  readonly billing: Billing;
  readonly ads: AdSlot;
  readonly sharer: Sharer;
  /** Gives nothing if the user cancels. */
  readonly pickFile: () => Promise<PickedFile | undefined>;
  readonly now: () => number;
  readonly random: () => number;
}
