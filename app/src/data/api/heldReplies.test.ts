import { QueryObserver } from "@tanstack/react-query";
import { keyOf, queryClient } from "./cache";
import { heldOptions } from "./heldReplies";

const loan = { id: "a", status: "processing" };

function watchLoan(id: string, queryFn: () => Promise<unknown>) {
    const queryKey = keyOf("GET /loans/:id", { params: { id } });
    return new QueryObserver(queryClient, {
        queryKey,
        queryFn,
        ...heldOptions("GET /loans/:id", id),
    });
}

beforeEach(() => void queryClient.setQueryData(keyOf("GET /home"), { latest: { loan } }));
afterEach(() => queryClient.clear());

test("a loan is drawn from Loan home's copy, and not again when its own reply is the same", async () => {
    const query = watchLoan("a", async () => ({ ...loan }));
    const first = query.getCurrentResult().data;
    expect(first).toEqual(loan);
    expect((await query.refetch()).data).toBe(first);
});

test("the copy is not used for another loan, after a refusal, or once it is stale", async () => {
    const refuse = () => Promise.reject({ status: 404 });
    expect(watchLoan("b", refuse).getCurrentResult().data).toBeUndefined();
    expect((await watchLoan("a", refuse).refetch()).data).toBeUndefined();
    queryClient.removeQueries({ queryKey: ["loan"] });
    await queryClient.invalidateQueries();
    expect(watchLoan("a", refuse).getCurrentResult().data).toBeUndefined();
});
