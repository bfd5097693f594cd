import { act, renderHook } from "@testing-library/react-native";
import { fakeServer, refuse, signInAs, stopApp } from "../../../test/fakeServer";
import { download, request, serverAddress } from "./client";
import { useAction, useApiMutation } from "./mutations";
import { useSeen } from "./useSeen";
import { isOnline, useConnection } from "./connection";

const ADDRESS = process.env.EXPO_PUBLIC_API_URL;

afterEach(() => {
    stopApp();
    process.env.EXPO_PUBLIC_API_URL = ADDRESS;
});

test.each([
    ["https://loans.example.com/", "https://loans.example.com"],
    ["http://127.0.0.1:3000", "http://127.0.0.1:3000"],
    ["http://localhost:3000", "http://localhost:3000"],
    ["http://loans.example.com", /must start with https/],
    ["http://localhost.example.com", /must start with https/],
    ["http://localhost:1@example.com", /must start with https/],
    ["", /no server address/],
])("the address %j gives %s", (address, expected) => {
    process.env.EXPO_PUBLIC_API_URL = address;
    if (typeof expected === "string") expect(serverAddress()).toBe(expected);
    else expect(serverAddress).toThrow(expected);
});

test("a refusal keeps its code, message and fields, also in place of a file", async () => {
    const data = { code: "invalid", message: "Check the price.", fields: { price: "Too high" } };
    fakeServer({
        "GET /json": () => Promise.reject({ status: 400, data }),
        "GET /file": () =>
            Promise.reject({ status: 400, data: new TextEncoder().encode(JSON.stringify(data)) }),
        "GET /proxy": () => Promise.reject({ status: 502, data: "<html>Bad gateway</html>" }),
    });
    await expect(request("GET /json")).rejects.toMatchObject({ ...data, temporary: false });
    await expect(download("GET /file")).rejects.toMatchObject(data);
    await expect(request("GET /proxy")).rejects.toMatchObject({
        message: "The server had a problem. Try again soon.",
        temporary: true,
    });
});

test("a parameter stays one part of the path", async () => {
    const { calls } = fakeServer({ "GET /loans/:id": () => ({}) });
    await request("GET /loans/:id", { params: { id: "a/b?c" } });
    expect(calls[0].config.url).toBe("/loans/a%2Fb%3Fc");
});

test("an upload's progress is clamped, and it is given up only when it stalls in the foreground", async () => {
    const { calls } = fakeServer({ "POST /documents": () => new Promise(() => {}) });
    const shares = [];
    const file = { uri: "file:///a.jpg", type: "image/jpeg" };
    const outcome = request("POST /documents", {
        form: { loanId: "L1", file },
        onProgress: (share) => shares.push(share),
    }).catch((error) => error.code);
    // The system carries on while the app is suspended, and says nothing meanwhile.
    useConnection.setState({ foreground: false });
    await jest.advanceTimersByTimeAsync(600_000);
    useConnection.setState({ foreground: true });
    for (const loaded of [50, 178]) {
        await jest.advanceTimersByTimeAsync(50_000);
        calls[0].config.onUploadProgress({ loaded, total: 100 });
    }
    expect([shares, isOnline()]).toEqual([[0.5, 1], true]);
    await jest.advanceTimersByTimeAsync(61_000);
    expect([await outcome, isOnline()]).toEqual(["offline", false]);
});

test("a double tap makes one request, and only a retry after a lost reply reuses its key", async () => {
    const outcomes = [new Error("connection reset"), refuse(409), null, null];
    const server = fakeServer({
        "POST /loans": async () => {
            const failure = outcomes.shift();
            if (failure) throw failure;
            return { id: "L1" };
        },
    });
    await signInAs();
    const { result } = renderHook(() => useApiMutation("POST /loans"));
    const tap = () => result.current.run({ body: {} });

    await act(() => Promise.all([tap(), tap()]));
    expect(result.current).toMatchObject({ pending: false, error: { code: "offline" } });
    for (let n = 0; n < 3; n++) await act(tap);
    expect(result.current.error).toBeNull();

    const keys = server.callsTo("POST /loans").map((call) => call.idempotencyKey);
    expect(keys.map((key) => keys.indexOf(key))).toEqual([0, 0, 2, 3]);
});

test("an action on rows takes another row while one is under way, and drops a repeat", async () => {
    const perform = jest.fn(async (row: string) => row);
    const { result } = renderHook(() => useAction(perform, { manyAtOnce: true }));
    await act(() => Promise.all(["a", "a", "b"].map((row) => result.current.run(row))));
    expect(perform.mock.calls.map(([row]) => row)).toEqual(["a", "b"]);
    expect(result.current.pending).toBe(false);
});

test("a form keeps the revision that it opened with, until a conflict has told of the change", async () => {
    fakeServer({});
    await signInAs();
    const { result, rerender } = renderHook(useSeen, { initialProps: { revision: 1 } });
    rerender({ revision: 2 });
    await act(async () => result.current[1]({ status: 422 } as never));
    expect(result.current[0]).toEqual({ revision: 1 });
    await act(async () => result.current[1]({ status: 409 } as never));
    expect(result.current[0]).toEqual({ revision: 2 });
});

test("an action does not go through the bytes of a file that it is given", async () => {
    const looked = jest.fn();
    const bytes = Object.defineProperty(new Uint8Array(8), "mark", {
        enumerable: true,
        get: looked,
    });
    const { result } = renderHook(() => useAction(async (_: object) => "read"));
    await act(async () => expect(await result.current.run([{ bytes }])).toBe("read"));
    expect(looked).not.toHaveBeenCalled();
});
