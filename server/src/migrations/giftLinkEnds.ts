import type { Db } from "../platform/database/types";

export async function orderGiftLinkEnds({ schema }: Db): Promise<void> {
    await schema.alterTable("giftLinks").addColumn("unneededSince", "integer").execute();
}
