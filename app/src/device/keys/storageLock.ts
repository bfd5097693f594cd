export interface StorageClaim {
    /** Takes the turn from whoever has it, in place of waiting. */
    takeOver: boolean;
    /** Called when another copy of the app has the turn, now or later. */
    onElsewhere: () => void;
}

/** Resolves once this copy of the app alone may use the storage. A phone runs only one. */
export async function claimStorage(_claim: StorageClaim): Promise<void> {}
