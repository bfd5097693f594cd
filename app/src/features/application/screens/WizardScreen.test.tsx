import { placeOf } from "@mortgage/core/loan/application/figures";
import { sampleApplication } from "@mortgage/core/loan/application/samples";
import { STEP_KEYS, STEPS } from "@mortgage/core/loan/application/steps";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setCached } from "@/data/api/cache";
import {
    drafts,
    type Prefill,
    startDraftWith,
    withConflict,
    withReceipt,
    withServerSteps,
} from "../storage/drafts";
import { fakeServer, refuse, signInAs, stopApp } from "../../../../test/fakeServer";
import { setConnected } from "../../../../test/phone";
import { press, showScreen, type } from "../../../../test/showScreen";
import { answers, openAt } from "../../../../test/wizard";
import { goTo } from "../draftAnswers";
import { takePrefill } from "../prefill";
import WizardScreen from "./WizardScreen";

afterEach(() => act(async () => stopApp()));

test("a no takes the answers under it out of the draft, and a yes brings them back", async () => {
    await openAt(1, "address");
    const { address } = answers().property!;
    await press("Still looking", "radio");
    expect(answers().property?.address).toBeNull();
    await press("I have an address", "radio");
    expect(answers().property?.address).toEqual(address);
});

test("a calculator's state and score price every payment shown, through Still looking", async () => {
    const area = { state: "TX", county: "453", countyName: "Travis" };
    const { address: _, ...property } = sampleApplication().property;
    const people = { borrower: { creditRange: "from_640" } };
    await openAt(1, "address", [1, 2], { property: { ...property, area }, people });
    expect(screen.queryByText("State")).toBeNull();
    await press("Still looking", "radio");
    expect(screen.getByText("Texas")).toBeOnTheScreen();
    expect(answers().property?.area).toEqual(area);
    await press("Continue");
    await press("Continue");
    expect(await screen.findByText(/^About \$3,\d+ a month · The usual/)).toHaveTextContent(
        screen.getByText(/\/mo$/).props.children.replace("/mo", ""),
        { exact: false },
    );
});

test("the verdict is firm before signing, and its advice stays in sight where it is followed", async () => {
    const sample = sampleApplication("salaried", { price: 750_000, downPayment: 38_000 });
    await openAt(1, "purpose", [1, 2, 3, 4, 5], sample);
    await press("Review");
    expect(screen.getByText(/doesn't fit as it stands/)).toBeOnTheScreen();
    const advice = screen.getByText(/^Look at homes up to/).props.children;
    await press(advice);
    expect(screen.getByLabelText("Purchase price")).toBeOnTheScreen();
    expect(screen.getByText(advice)).toBeOnTheScreen();
});

test("a job that has ended asks when, and does not count as income", async () => {
    await openAt(3, "borrower-jobs", [1, 2, 3]);
    await press(/Brightline Health/);
    await press("No", "radio");
    await type("Left", "1/2019");
    await press("Save job");
    expect(await screen.findByText("That is before the job began")).toBeOnTheScreen();
    await type("Left", "");
    expect(answers().income?.borrower?.jobs?.[0].until).toBe("");
    await waitFor(() => expect(screen.queryByText("Income a month")).not.toBeOnTheScreen());
    await press("Yes", "radio");
    expect(answers().income?.borrower?.jobs?.[0].until).toBeNull();
});

test("a draft that 0.1.0 stored, signed by both, opens offline, and a new price makes both sign again", async () => {
    fakeServer();
    await signInAs();
    setConnected(false);
    const couple = sampleApplication("selfEmployedCouple");
    const steps = STEPS.map((step) => [
        step,
        { step, payload: couple[STEP_KEYS[step]], complete: true, passed: true, revision: 1 },
    ]);
    await drafts.update((draft) => ({
        ...draft,
        steps: Object.fromEntries(steps),
        place: { step: 1, page: "price" },
    }));
    showScreen(<WizardScreen />);
    await press("Continue");
    await press("Review");
    expect(screen.getByText("Ready to submit")).toBeOnTheScreen();
    expect(answers().assets?.accounts?.[0].id).toBe("card-1");

    await act(() => drafts.update((draft) => ({ ...draft, place: { step: 1, page: "price" } })));
    await type("Purchase price", "530000");
    await press("Review");
    expect(screen.getByText("Both signatures have lapsed")).toBeOnTheScreen();
    await press("Sign again");
    expect(screen.getByLabelText("Signature").props.value).toBe("");
    await type("Signature", "Dana Whitfield");
    await press("Review");
    expect(screen.getByText("Noor's signature has lapsed")).toBeOnTheScreen();
});

test("an open wizard whose draft is discarded elsewhere says so, and goes on only when told to", async () => {
    await openAt(2, "borrower-name");
    await act(() => drafts.update((draft) => ({ ...draft, loanId: "gone" })));
    fakeServer({
        "PUT /loans/:id/application/:step": () => Promise.reject(refuse(404)),
        "GET /loans/:id/application": () => Promise.reject(refuse(404)),
    });
    await act(async () => setConnected(true));
    await screen.findByText("This draft was discarded");
    expect(screen.queryByLabelText("First name")).toBeNull();

    await act(async () => setConnected(false));
    await press("Keep as a new draft");
    expect(await screen.findByText("Step 2 of 6")).toBeOnTheScreen();
    expect(drafts.useStore.getState().value).toMatchObject({
        loanId: null,
        steps: { 1: { revision: 0 } },
    });
});

test("another device's cards and answers arrive under an open sheet, and only a clash is asked about", async () => {
    await openAt(5, "debts", [1, 5]);
    const saved = (revision, debts) =>
        ({ step: 5, revision, version: 2, payload: { debts } }) as never;
    const arrive = (change) => act(() => drafts.update(change));
    const [visa] = answers().debts!.debts!;
    const lease = { id: "lease", kind: "lease", creditor: "Summit", payment: 300 };
    await arrive((draft) => withServerSteps({ ...draft, steps: {} }, [saved(1, [visa])]));
    await press(/Harbor Visa/);
    const input = screen.getByLabelText("Paid to");
    await type("Paid to", "Harbor Gold");

    await arrive((draft) => withConflict(draft, saved(2, [lease, { ...visa, payment: 70 }])));
    expect(screen.getByLabelText("Paid to")).toBe(input);
    expect(screen.getByLabelText("Payment a month").props.value).toBe("70");
    await type("Paid to", "Harbor Gold Card");
    const merged = { ...visa, creditor: "Harbor Gold Card", payment: 70 };
    expect(answers().debts?.debts).toEqual([lease, merged]);

    await arrive((draft) =>
        withConflict(
            draft,
            saved(3, [
                { ...visa, payment: 90 },
                { ...lease, payment: 1 },
            ]),
        ),
    );
    await type("Balance", "2000");
    await arrive((draft) => withConflict(draft, saved(4, [{ ...visa, payment: 90, balance: 5 }])));
    await press("Use the other device's");
    expect(answers().debts?.debts).toEqual([{ ...merged, payment: 90, balance: 5 }]);
});

test("an SSN with other first digits lapses the signature offline", async () => {
    await openAt(2, "borrower-identity", [1, 2, 3, 4, 5, 6]);
    await type("Social Security number", "401228391");
    await press("Review");
    expect(screen.getByText("Your signature has lapsed")).toBeOnTheScreen();
});

test("Cancel undoes what was typed in a card's sheet, after asking, and keeps another device's change", async () => {
    await openAt(5, "debts", [1, 5]);
    const [visa] = answers().debts!.debts!;
    const saved = (revision, debt) =>
        ({ step: 5, revision, version: 2, payload: { debts: [debt] } }) as never;
    await act(() =>
        drafts.update((draft) => withServerSteps({ ...draft, steps: {} }, [saved(1, visa)])),
    );
    await press(/Harbor Visa/);
    await type("Paid to", "Harbor Gold");
    await act(() =>
        drafts.update((draft) => withConflict(draft, saved(2, { ...visa, payment: 70 }))),
    );
    await press("Cancel");
    await press("Discard");
    expect(answers().debts?.debts).toEqual([{ ...visa, payment: 70 }]);

    await press("Add a debt");
    await press("Cancel");
    expect(answers().debts?.debts).toHaveLength(1);
});

test("someone with one name is asked for no other", async () => {
    await openAt(2, "borrower-name");
    await press("Only one legal name", "checkbox");
    expect(screen.queryByLabelText("Last name")).toBeNull();
    expect(answers().people?.borrower).toMatchObject({ firstName: "Maya", oneName: true });
    expect(answers().people?.borrower?.lastName).toBeUndefined();
});

test("a card that was left half filled holds its page", async () => {
    await openAt(5, "debts", [5], { debts: { debts: [{ creditor: "Summit" }] } });
    await press("Continue");
    await screen.findByText("Finish or remove the card that needs details");
});

test("a co-borrower added from Review is asked for income next", async () => {
    const { people } = sampleApplication("selfEmployedCouple");
    await openAt(2, "coBorrower-homes", [1, 2, 3, 4, 5], { ...sampleApplication(), people });
    await press("Continue");
    await screen.findByText("Where does Noor work?");
    await press("No job");
    await press("No other income");
    await screen.findByText("Step 6 of 6");
});

test("inviting a co-borrower who was typed in keeps their answers, and shows their name", async () => {
    await openAt(2, "together", [1, 2], sampleApplication("selfEmployedCouple"));
    const typed = answers().people?.coBorrower;
    await press(/^Invite them/, "radio");
    expect(screen.getByLabelText("Their e-mail").props.value).toBe("noor@example.com");
    expect(answers().people?.coBorrower).toEqual({ ...typed, separately: true });
    await press(/^We'll fill it in together/, "radio");
    expect(answers().people?.coBorrower).toMatchObject({ firstName: "Noor", ssn: typed?.ssn });
});

test("the field says so when the server finds the first borrower's SSN behind the mask", async () => {
    const couple = sampleApplication("selfEmployedCouple");
    couple.people.borrower.ssn = "***-**-8391";
    await openAt(2, "coBorrower-identity", [1, 2], couple);
    await type("Social Security number", "512448391");
    const saved = { step: 2, revision: 1, payload: { coBorrower: { sameSsn: true } } } as never;
    await act(() =>
        drafts.update((draft) =>
            withReceipt(draft, { ...draft.steps[2]!, complete: false }, saved),
        ),
    );
    await press("Continue");
    await screen.findByText("This is the first borrower's number");
    await type("Social Security number", "401228391");
    await press("Continue");
    await screen.findByText("About Noor's household");
});

test("someone who lives in the refinanced home is not told to list it, however it is spelled", async () => {
    const sample = sampleApplication("vaRefinance");
    sample.people.borrower.residences[0].address.street = "418 Alder Ct";
    await openAt(4, "properties", [1, 2, 3], sample);
    expect(screen.getByText(/Leave out the home being refinanced/)).toBeOnTheScreen();
});

test("a calculator's loan replaces a draft's only on a yes, and a refinance carries its balance", async () => {
    await openAt(1, "price");
    const before = answers();
    const loan: Prefill = {
        purpose: "refinance",
        program: "fha",
        price: 500000,
        downPayment: 180000,
    };
    const offer = () => act(() => startDraftWith(loan).then(() => void takePrefill()));
    await offer();
    expect(screen.getByText(/buying at \$380,000.*refinancing \$320,000/)).toBeOnTheScreen();
    await press("Keep my draft as it is");
    expect(answers()).toEqual(before);
    await offer();
    await press("Use this loan instead");
    expect(answers().property).toMatchObject({ price: 500000, currentLoan: { balance: 320000 } });
});

async function choose(list: string | RegExp, option: string) {
    await press(list);
    await press(option, "radio");
}

test("step 1 of a signed draft without the newer answers can be walked through, and stays signed", async () => {
    for (const stillLooking of [false, true]) {
        const sample = sampleApplication("salaried", { stillLooking, price: 900_000 });
        await openAt(1, "purpose", [...STEPS], sample);
        for (let page = stillLooking ? 4 : 5; page > 0; page--) await press("Continue");
        await screen.findByText("Ready to submit");
        expect(answers().property).toEqual(sample.property);
        screen.unmount();
        stopApp();
    }
});

test("a state is chosen while looking or comes with the address, and takes its county with it", async () => {
    await openAt(
        1,
        "address",
        [1],
        sampleApplication("salaried", { stillLooking: true, price: 700_000 }),
    );
    const limits = { fha: null, conforming: null, fhaYear: null, conformingYear: null };
    const items = [{ code: "453", name: "Travis County", limits }];
    setCached("GET /loan-limits/counties", { query: { state: "TX" } }, { items, nextCursor: null });
    await choose("State", "Texas");
    await press("Continue");
    await press("Continue");
    await choose("County", "Travis County");
    expect(answers().property?.area).toEqual({
        state: "TX",
        county: "453",
        countyName: "Travis County",
    });
    await press("Review");
    expect(screen.getByText("Travis County")).toBeOnTheScreen();

    await act(async () => goTo({ step: 1, page: "address" }));
    await press("I have an address", "radio");
    await type("State", "Ohio");
    expect(answers().property?.area).toEqual({ state: "OH" });
});

test("a second loan is one tick, and unticking it leaves no answer", async () => {
    await openAt(1, "price");
    await press(/There will be a second loan/, "checkbox");
    await type("Second loan's amount", "10000");
    expect(answers().property?.secondLoan).toEqual({ amount: 10000 });
    await press(/There will be a second loan/, "checkbox");
    expect(answers().property).toEqual(sampleApplication().property);
});

test("typed overtime brings up the year before", async () => {
    await openAt(3, "borrower-jobs", [1, 2, 3]);
    await press(/Brightline Health/);
    expect(screen.queryByLabelText("Such extra pay the year before")).toBeNull();
    await type("Overtime a year", "6000");
    await type("Such extra pay the year before", "4000");
    expect(answers().income?.borrower?.jobs?.[0].variablePayYearBefore).toBe(4000);
});

test("a write-in is asked only under its choice, and goes with it", async () => {
    await openAt(6, "borrower-demographics", [...STEPS]);
    await press("Other Asian", "checkbox");
    await type("Other Asian race", "Hmong");
    expect(answers().statements?.borrower?.demographics?.otherAsian).toBe("Hmong");
    await press("Other Asian", "checkbox");
    expect(answers().statements?.borrower?.demographics).not.toHaveProperty("otherAsian");
});

test("a point waits until its field is left", async () => {
    const sample = sampleApplication("salaried", { downPayment: 0 });
    await openAt(1, "price", [1], sample);
    await screen.findByText("Needs at least 3% down.");
    await type("Down payment", "3");
    await screen.findByText("$379,997");
    expect(screen.queryByText(/Needs at least/)).toBeNull();
    await act(async () => fireEvent(screen.getByLabelText("Down payment"), "blur"));
    await screen.findByText("Needs at least 3% down.");
});

test("offline, Review says where a draft stands, and its smallest change opens that page", async () => {
    await openAt(5, "debts", [...STEPS], sampleApplication("salaried", { downPayment: 0 }));
    await press("Review");
    expect(screen.getByText(/doesn't fit as it stands/)).toBeOnTheScreen();
    expect(screen.getAllByText("Needs at least 3% down.")).toHaveLength(1);
    expect(screen.getByRole("button", { name: "Submit application" })).toBeOnTheScreen();
    await press(/Put down \$11,400 more/);
    expect(screen.getByText("Price and down payment")).toBeOnTheScreen();
});

test("a comparison carries its home, its place, its cash out and the debts that it pays off", async () => {
    await openAt(1, "price", [1]);
    const debts = [{ creditor: "Car", balance: 30000, payment: 700, paidOffAtClosing: true }];
    const { state } = placeOf(answers());
    const loan: Prefill = {
        purpose: "refinance",
        program: "conventional30",
        price: 500000,
        downPayment: 180000,
        occupancy: "second_home",
        state,
        county: "453",
        cashOut: 40000,
        mortgagePayment: 1800,
        answers: { debts: { debts } },
    };
    await act(() => startDraftWith(loan).then(() => void takePrefill()));
    expect(screen.getByText(/This one is for .*\$40,000 cash out.*Second home/)).toBeOnTheScreen();
    await press("Use this loan instead");
    expect(answers()).toMatchObject({
        property: {
            occupancy: "second_home",
            area: { state, county: "453" },
            currentLoan: { balance: 280000, payment: 1800 },
            cashOut: 40000,
        },
        debts: { debts },
    });
});
