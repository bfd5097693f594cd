import { sampleApplication } from "@mortgage/core/loan/application/samples";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { queryClient } from "@/data/api/cache";
import { fakeServer, signInAs, stopApp } from "../../../../test/fakeServer";
import { drafts } from "../storage/drafts";
import { useOwnAnswers } from "./useOwnAnswers";

const { property } = sampleApplication();
const stepAt = (price: number) =>
    ({ step: 1, payload: { ...property, price }, complete: true, revision: 1 }) as const;

const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);

afterEach(() => act(stopApp));

test("the phone's draft gives way to the application once that was submitted elsewhere", async () => {
    let loan = { id: "L1", status: "draft", submittedAt: null as string | null };
    fakeServer({
        "GET /loans": () => ({ items: [loan], nextCursor: null }),
        "GET /loans/:id/application": () => ({ items: [stepAt(380_000)] }),
    });
    await signInAs();
    await drafts.update((draft) => ({ ...draft, loanId: "L1", steps: { 1: stepAt(400_000) } }));
    const { result } = renderHook(useOwnAnswers, { wrapper });
    const gives = (price: number, isSubmitted: boolean) =>
        waitFor(() =>
            expect(result.current).toMatchObject({ answers: { property: { price } }, isSubmitted }),
        );
    await gives(400_000, false);

    loan = { id: "L1", status: "processing", submittedAt: "2027-01-04T15:00:00.000Z" };
    await act(async () => void queryClient.invalidateQueries());
    await gives(380_000, true);
});
