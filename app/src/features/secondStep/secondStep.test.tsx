import { act, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { fakeServer, stopApp, testUser } from "../../../test/fakeServer";
import { press, showScreen, type } from "../../../test/showScreen";
import { request } from "@/data/api/client";
import { loadAwaitedCode } from "@/data/session/awaitedCode";
import { finishFirstStep } from "@/features/welcome/finishFirstStep";
import { SecondStep } from ".";

afterEach(() => act(async () => stopApp()));

test("a phone keeps the ticket while it opens an authenticator, and drops it once signed in", async () => {
    const link = "otpauth://totp/Lender:ruth?secret=ABCD";
    const qrCode = { size: 1, path: "M0 0h1v1h-1z" };
    const { callsTo } = fakeServer({
        "POST /auth/verify"() {
            throw {
                status: 403,
                data: { code: "second_step_required", message: "No", ticket: "t" },
            };
        },
        "POST /auth/second-step/enrolment": () => ({
            enrolment: { key: "ABCD", link, qrCode, recoveryCodes: ["AAAA-BBBB-CCCC"] },
        }),
        "POST /auth/second-step": () => ({ token: "token", user: testUser("officer") }),
    });
    const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    const body = { email: "ruth@example.com", code: "123456" };
    await finishFirstStep(request("POST /auth/verify", { body }));
    showScreen(<SecondStep />);
    await press("I have saved them");
    await press("Open app");
    expect(openURL).toHaveBeenCalledWith(link);
    expect(await loadAwaitedCode()).toMatchObject({ ticket: "t" });

    await type("Code from the app", "654 321");
    await press("Finish");
    await waitFor(async () => expect(await loadAwaitedCode()).toBeUndefined());
    expect(callsTo("POST /auth/second-step")[0].body).toEqual({ ticket: "t", code: "654321" });
});
