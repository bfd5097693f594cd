import { fakeServer, killApp, refuse, signInAs, stopApp } from "../../../test/fakeServer";

const plainCopy = () =>
    require("@/device/files/plainCopies").writePlainCopy("Letter.pdf", Uint8Array.of(1));

beforeEach(killApp);
afterEach(stopApp);

test("a plain copy that a kill left goes at the next start, though nobody is signed in", () => {
    const left = plainCopy();
    expect(left.exists).toBe(true);
    require("@/features/backgroundWork");
    expect(left.exists).toBe(false);
});

test("a plain copy goes when the sign-in expires", async () => {
    fakeServer({ "GET /loans": () => Promise.reject(refuse(401, "unauthorized")) });
    await signInAs();
    const shared = plainCopy();
    expect(shared.exists).toBe(true);
    await expect(require("@/data/api/client").request("GET /loans")).rejects.toThrow();
    expect(require("@/data/session/session").useSession.getState().expired).toBe(true);
    expect(shared.exists).toBe(false);
});
