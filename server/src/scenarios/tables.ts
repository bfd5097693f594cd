export interface ScenarioRow {
    ownerId: string;
    /** Unique for its owner only, since a phone that is offline makes its own. */
    id: string;
    /** Made by the server, so that it sorts by age. */
    position: string;
    /** The kind, name, inputs, result, sheet, form and revision, which can hold income and debts. */
    sealed: string;
    createdAt: string;
}

declare module "../platform/database/types" {
    interface Tables {
        scenarios: ScenarioRow;
    }
}
