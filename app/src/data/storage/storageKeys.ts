/**
 * Everything that the app stores, with the version of its format. When a shape changes, raise its
 * version and pass the step from the last one as `upgrades` wherever the record is loaded.
 */
export const STORED_VERSIONS = {
    session: 1,
    awaitedCode: 1,
    scannedInvite: 1,
    cache: 2,
    access: 1,
    outbox: 1,
    drafts: 1,
    amending: 1,
    addedPart: 1,
    unsigned: 1,
    contracts: 1,
    explanations: 1,
    notes: 1,
    tools: 1,
    listings: 1,
    scans: 1,
    sharedIn: 1,
    letters: 1,
    composer: 2,
    preferences: 1,
    revocations: 1,
} as const;

/** The same for the payload of each kind of queued job, whose steps go to `defineJob`. */
export const JOB_VERSIONS: Record<string, number | undefined> = {
    draft: 1,
    addedPart: 1,
    upload: 1,
    finishDelivery: 1,
    message: 2,
    scenario: 1,
    note: 1,
};

export type StoredName = keyof typeof STORED_VERSIONS;

/** A name, or one of many records of that name's format. */
export type StoredKey = StoredName | `${StoredName}/${string}`;
