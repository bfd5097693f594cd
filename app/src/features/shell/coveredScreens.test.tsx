import { sampleApplication } from "@mortgage/core/loan/application/samples";
import { act, screen } from "@testing-library/react-native";
import { Button } from "@/components/Button";
import { setCached } from "@/data/api/cache";
import ProfileScreen from "@/features/account/screens/ProfileScreen";
import WizardScreen from "@/features/application/screens/WizardScreen";
import { drafts } from "@/features/application/storage/drafts";
import ThreadScreen from "@/features/messages/screens/ThreadScreen";
import { useStatusMove } from "@/features/pipeline/hooks/useStatusMove";
import { goBack, navigate, navigationRef } from "@/navigation/navigate";
import { fakeServer, signInAs, stopApp, testUser } from "../../../test/fakeServer";
import { setConnected } from "../../../test/phone";
import { pause, press, settle, showStack, type } from "../../../test/showScreen";
import { answers } from "../../../test/wizard";

const Blank = () => null;
const stack = () => navigationRef.getRootState().routes.map(({ name }) => name);

/** Gives the way to let the route's reply come. */
async function slowReply(route: string, reply: object) {
    let answer = (_: object) => {};
    fakeServer({ [route]: () => new Promise((resolve) => (answer = resolve)) });
    await signInAs();
    return () => settle(() => answer(reply));
}

afterEach(() => act(stopApp));

describe("a form whose save is slow", () => {
    async function save() {
        const reply = await slowReply("PATCH /me", testUser());
        showStack({ Home: Blank, Legal: Blank, Profile: ProfileScreen, Unsent: Blank });
        await settle(() => navigate("Legal"));
        await settle(() => navigate("Profile"));
        await press("Save");
        return reply;
    }

    test("closes no other screen once it has been left", async () => {
        const reply = await save();
        await settle(goBack);
        await reply();
        expect(stack()).toEqual(["Home", "Legal"]);
    });

    test("leaves the screen that covers it, and closes when that does", async () => {
        const reply = await save();
        await settle(() => navigate("Unsent"));
        await reply();
        expect(stack()).toEqual(["Home", "Legal", "Profile", "Unsent"]);
        await settle(goBack);
        expect(stack()).toEqual(["Home", "Legal"]);
    });
});

test("the question to close a loan is not asked over the next loan", async () => {
    const reply = await slowReply("GET /loans/:id/closing/checks", { cautions: [] });
    function Closer({ id }: { id: string }) {
        const move = useStatusMove({ loan: { id, status: "clear_to_close" } } as never);
        return <Button label="Close it" onPress={() => move.to("closed")} />;
    }
    showStack({ Home: Blank, LoanDetail: ({ loanId }) => <Closer key={loanId} id={loanId} /> });
    await settle(() => navigate("LoanDetail", { loanId: "L1" }));
    await press("Close it");
    await settle(() => navigate("LoanDetail", { loanId: "L2" }));
    await reply();
    expect(screen.queryByText("Close this loan?")).toBeNull();

    await press("Close it");
    await reply();
    expect(screen.getByText("Close this loan?")).toBeOnTheScreen();
});

describe("a wizard under another screen", () => {
    async function cover() {
        fakeServer();
        await signInAs();
        setConnected(false);
        const payload = sampleApplication().property;
        await drafts.update((draft) => ({
            ...draft,
            loanId: "L1",
            steps: { 1: { step: 1, payload, complete: true, revision: 1 } },
            place: { step: 1, page: "address" },
        }));
        showStack({ Application: WizardScreen, Legal: Blank, Receipt: Blank });
        await screen.findByText("Step 1 of 6");
        await settle(() => navigate("Legal"));
    }

    test("does not put back what a second wizard has changed", async () => {
        await cover();
        await settle(() => navigate("Application"));
        await type("City", "Dayton");
        await settle(goBack);
        await settle(goBack);
        await type("ZIP code", "45402");
        expect(answers().property?.address).toMatchObject({ city: "Dayton", zip: "45402" });
    });

    test("gives way to the receipt itself, when it is next in front", async () => {
        await cover();
        const loan = { id: "L1", status: "submitted", submittedAt: "2027-01-04T15:00:00.000Z" };
        await settle(() => drafts.update((draft) => ({ ...draft, submitting: true })));
        await settle(() => setCached("GET /loans/:id", { params: { id: "L1" } }, loan as never));
        await pause(100);
        expect(stack()).toEqual(["Application", "Legal"]);
        await settle(goBack);
        expect(stack()).toEqual(["Receipt"]);
    });
});

test("a message that is sent from a thread's second screen leaves the first one's composer", async () => {
    fakeServer();
    await signInAs();
    setConnected(false);
    showStack({ Home: Blank, Thread: ThreadScreen, Legal: Blank });
    await settle(() => navigate("Thread", { loanId: "L1" }));
    await type("Message", "See you at two");
    await settle(() => navigate("Legal"));
    await settle(() => navigate("Thread", { loanId: "L1" }));
    await press("Send");
    await settle(goBack);
    await settle(goBack);
    expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
});
