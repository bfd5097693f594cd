/** Everything that the app stores, with the version of its format. Raise it when the shape changes. */
export const STORED_VERSIONS = {
    session: 1,
    cache: 1,
    access: 1,
    outbox: 1,
    drafts: 1,
    tools: 1,
    listings: 1,
    scans: 1,
    letters: 1,
    composer: 1,
    preferences: 1,
    revocations: 1,
} as const;

export type StoredName = keyof typeof STORED_VERSIONS;

/** A name, or one of many records of that name's format. */
export type StoredKey = StoredName | `${StoredName}/${string}`;
