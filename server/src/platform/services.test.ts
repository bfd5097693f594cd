import { expect, test } from "vitest";
import { serverForFile } from "../../test/server";
import { transact } from "./services";

const { services } = await serverForFile();

test("a job lets other work in between its transactions", async () => {
    const order: string[] = [];
    await transact(services, async () => setImmediate(() => order.push("other work")));
    await transact(services, async () => order.push("next transaction"));
    expect(order).toEqual(["other work", "next transaction"]);
});
