import { EXAMPLE_RATE_SHEET } from "@mortgage/core/finance/programs/rateSheet";
import { sampleApplication } from "@mortgage/core/loan/application/samples";
import { tieSignature } from "@mortgage/core/loan/application/signatures";
import { type Step, STEP_KEYS, STEPS } from "@mortgage/core/loan/application/steps";
import { DEFAULT_MILESTONES, withProgress } from "@mortgage/core/loan/milestones";
import { standingOf } from "@mortgage/core/loan/qualifying/standing";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { answerQuestion, ConfirmHost } from "@/components/confirm";
import { queryClient } from "@/data/api/cache";
import { shareFile } from "@/device/sharing/sharing";
import { Standing } from "@/features/application";
import { drafts, withEdit } from "@/features/application/storage/drafts";
import { navigate } from "@/navigation/navigate";
import { fakeServer, signInAs, stopApp, testUser } from "../../../../test/fakeServer";
import { press, showScreen } from "../../../../test/showScreen";
import LoanDetailScreen from "@/features/pipeline/screens/LoanDetailScreen";
import LoanScreen from "./LoanScreen";
import MilestonesScreen from "./MilestonesScreen";
import PastLoansScreen from "./PastLoansScreen";

jest.mock("@/device/sharing/sharing", () => ({ shareFile: jest.fn() }));
jest.mock("@/navigation/navigate");

const loan = {
    ...{
        id: "L1",
        borrowerName: "Maya Okafor",
        status: "processing",
        currentMilestone: "Processing",
    },
    ...{ purpose: "purchase", program: "fha", amount: 342000, price: 380000, downPayment: 38000 },
    ...{ openConditions: 0, submittedConditions: 0, clearedConditions: 3, requestedLetters: 0 },
    ...{
        rights: ["own"],
        waitingFiles: 0,
        letterMaxPrice: null,
        estimateSentAt: "2027-01-05T15:00:00Z",
    },
};
const milestones = withProgress(
    DEFAULT_MILESTONES.map(({ name }, index) => ({
        id: name,
        name,
        doneAt: index < 2 ? "2027" : null,
    })),
    "processing",
);

const setting = { sheet: EXAMPLE_RATE_SHEET, today: "2027-01-10" };

async function show(role, element) {
    await signInAs(testUser(role));
    showScreen(element);
}

afterEach(() => act(async () => stopApp()));

test("Loan home draws a dot for each milestone, and its next step opens that condition", async () => {
    const condition = { id: "C1", title: "Pay stub", rejectReason: "Not signed", dueDate: null };
    const latest = {
        loan,
        milestones,
        condition,
        officerName: "Dana",
        teammates: [],
        validLetters: 0,
    };
    fakeServer({ "GET /home": () => ({ latest, earlierLoans: 0, news: null }) });
    await show("borrower", <LoanScreen />);
    await press("Upload again");
    expect(navigate).toHaveBeenCalledWith("Upload", { loanId: "L1", conditionId: "C1" });
    const bar = screen.getByTestId("milestone-bar", { includeHiddenElements: true });
    const dots = bar.findAll((node) => node.type === "RNSVGCircle").map((node) => node.props.cx);
    expect(new Set(dots).size).toBe(milestones.length);
});

test.each([
    ["purchase", "Pre-approved up to $425,000"],
    ["refinance", "Pre-approved on a home value up to $425,000"],
])("Loan home says what a %s is pre-approved for", async (purpose, words) => {
    const latest = {
        teammates: [],
        loan: { ...loan, purpose },
        milestones,
        preApprovedUpTo: 425_000,
    };
    fakeServer({ "GET /home": () => ({ latest, earlierLoans: 0, news: null }) });
    await show("borrower", <LoanScreen />);
    expect(await screen.findByText(words)).toBeOnTheScreen();
});

test("a draft's last step counts as done only while its signature stands", async () => {
    fakeServer({ "GET /home": () => ({ latest: null, earlierLoans: 0, news: null }) });
    await show("borrower", <LoanScreen />);
    const signed = tieSignature(sampleApplication(), "borrower");
    const keep = (step: Step, payload: object) =>
        act(() => drafts.update((draft) => withEdit(draft, { step, payload, complete: true })));
    const percentDone = () => screen.getByLabelText("Steps done").props["aria-valuenow"];
    for (const step of STEPS) await keep(step, signed[STEP_KEYS[step]]!);
    await waitFor(() => expect(percentDone()).toBe(100));
    await keep(1, { ...signed.property, price: 512_000 });
    expect(percentDone()).toBe(83);
});

test("Loan home gives a draft's verdict once its finances are in", async () => {
    fakeServer({ "GET /home": () => ({ latest: null, earlierLoans: 0, news: null }) });
    await show("borrower", <LoanScreen />);
    const sample = sampleApplication("salaried", { downPayment: 0 });
    for (const step of [1, 2, 3, 4, 5] as const) {
        expect(screen.queryByTestId("verdict")).toBeNull();
        const edit = { step, payload: sample[STEP_KEYS[step]], complete: true };
        await act(() => drafts.update((draft) => withEdit(draft, edit)));
    }
    await press(/doesn't fit as it stands/);
    expect(navigate).toHaveBeenCalledWith("Application");
    expect(drafts.useStore.getState().value.place?.page).toBe("review");
});

test("after Submit, even a reply from before it is not told as a loan that does not fit", async () => {
    const standing = standingOf(
        sampleApplication("salaried", { program: "fha", downPayment: 12_000 }),
        setting,
    );
    fakeServer({ "GET /loans/:id/qualification": () => standing });
    await show("borrower", <Standing loanId="L1" />);
    await screen.findByText(/^Your loan officer will review the loan's size/);
    expect(screen.queryByText(/n't fit|not fit|Needs at least|Put down/)).toBeNull();
    await press(/^Conventional 30-year/);
    const programs = ["conventional30", "conventional15"];
    expect(navigate).toHaveBeenCalledWith("Compare", { fromApplication: true, programs });
});

test("the officer's prompt approves and clears only after a yes, and an export goes to the share sheet", async () => {
    const server = fakeServer({
        "GET /loans/:id/overview": () => ({
            loan: {
                ...loan,
                rights: ["manage", "decide", "assign"],
                needs: ["cleared"],
                due: [{ need: "cleared", day: "2027-01-06" }],
                today: "2027-01-06",
            },
            ...{ milestones, validLetters: 0, borrower: testUser(), agent: null, address: null },
            ratios: { ltv: 90, housingRatio: 28, debtRatio: 44 },
        }),
        "GET /loans/:id/qualification": () => standingOf(sampleApplication(), setting),
        "GET /loans/:id": () => loan,
        "PATCH /loans/:id": () => loan,
        "GET /loans/:id/export/mismo": () => new Uint8Array([60]).buffer,
    });
    const moves = () => server.callsTo("PATCH /loans/:id").map(({ body }) => body.status);
    await show("officer", <LoanDetailScreen loanId="L1" />);
    for (const yes of [false, true]) {
        await press("Mark clear to close");
        expect(moves()).toEqual([]);
        await act(async () => answerQuestion(yes));
    }
    await waitFor(() => expect(moves()).toEqual(["approved", "clear_to_close"]));
    await press(/^The figures behind it/);
    expect(await screen.findByText(/^Total debt ratio/)).toBeOnTheScreen();

    await press(/Export as MISMO/);
    await waitFor(() =>
        expect(shareFile).toHaveBeenCalledWith(
            expect.objectContaining({
                name: "Application of Maya Okafor.xml",
                mime: "application/xml",
            }),
        ),
    );
});

function showClearToClose(changes: object, checks: object) {
    fakeServer({
        "GET /loans/:id/closing/checks": () => ({ blockers: [], cautions: [], ...checks }),
        "GET /loans/:id": () => loan,
        "GET /loans/:id/overview": () => ({
            loan: {
                ...loan,
                rights: ["manage", "decide", "assign"],
                status: "clear_to_close",
                needs: [],
                due: [],
                ...changes,
            },
            ...{ milestones, validLetters: 0, borrower: testUser(), agent: null },
            ratios: { ltv: 90, housingRatio: 28, debtRatio: 40 },
        }),
    });
    return show(
        "officer",
        <>
            <LoanDetailScreen loanId="L1" />
            <ConfirmHost />
        </>,
    );
}

test("a file that waits at clear to close holds the closing, on the card and at the button", async () => {
    await showClearToClose({ waitingFiles: 1 }, { blockers: ["This loan still has 1 file."] });
    await screen.findByText(/^Closing waits for 1 file to review/);
    await screen.findByText("This loan still has 1 file.");
    expect(screen.getByRole("button", { name: "Close loan" })).toBeDisabled();
});

test("closing points out a milestone that is not done", async () => {
    await showClearToClose({}, { cautions: ["“Title search” is not done."] });
    await press("Close loan");
    await screen.findByText(/^“Title search” is not done/);
    await press("Cancel");
});

test("unticking a milestone offers Undo, and its sheet sends only the date that was typed", async () => {
    const step = {
        ...milestones[0],
        loanId: "L1",
        doneAt: "2027-01-05T18:00:00Z" as string | null,
    };
    const EDIT = "PATCH /loans/:id/milestones/:milestoneId";
    const server = fakeServer({
        "GET /loans/:id/home": () => ({
            loan: { ...loan, rights: ["manage", "decide", "assign"] },
            milestones: [{ ...step }],
        }),
        [EDIT]: () => ({ items: [] }),
    });
    await show("officer", <MilestonesScreen loanId="L1" />);
    await press("Edit Application");
    fireEvent.changeText(await screen.findByLabelText("Done on"), "1/2/2027");
    await press("Save");
    await waitFor(() => expect(server.callsTo(EDIT)).toHaveLength(1));
    await press("Reopen Application");
    step.doneAt = null;
    await act(() => queryClient.invalidateQueries());
    await press("Undo");
    await waitFor(() =>
        expect(server.callsTo(EDIT).map(({ body }) => body)).toEqual([
            { doneOn: "2027-01-02" },
            { done: false },
            { done: true },
        ]),
    );
});

test("a past loan shows the day it closed, whatever has touched it since", async () => {
    const closed = {
        ...loan,
        status: "closed",
        finishedAt: "2026-12-04T12:00:00",
        updatedAt: "2027-01-10T12:00:00",
    };
    fakeServer({ "GET /loans": () => ({ items: [closed], nextCursor: null }) });
    await show("borrower", <PastLoansScreen />);
    await screen.findByText("Closed Dec 4, 2026");
});
