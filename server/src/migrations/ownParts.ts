import type { Db } from "../platform/database/types";

export async function addOwnParts({ schema }: Db): Promise<void> {
    await schema.alterTable("applicationSteps").addColumn("parts", "text").execute();
}
