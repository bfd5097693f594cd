import { EXAMPLE_RATE_SHEET } from "@mortgage/core/finance/programs/rateSheet";
import { sampleApplication } from "@mortgage/core/loan/application/samples";
import { STEP_KEYS, STEPS } from "@mortgage/core/loan/application/steps";
import { act, screen } from "@testing-library/react-native";
import { Txt } from "@/components/Txt";
import { fakeServer, signInAs, stopApp, testUser } from "../../../../test/fakeServer";
import { showScreen } from "../../../../test/showScreen";
import { useLoanFile } from "./useLoanFile";

const Day = () => <Txt>{useLoanFile("L1").data?.setting.today}</Txt>;

afterEach(() => act(stopApp));

// Whatever the phone's zone, its day differs from one of these.
test.each([
    ["Pacific/Guam", "2027-01-11"],
    ["Pacific/Honolulu", "2027-01-10"],
])("the loan file goes by the day of a lender in %s", async (timeZone, day) => {
    const sample = sampleApplication();
    const items = STEPS.map((step) => ({ step, payload: sample[STEP_KEYS[step]] }));
    fakeServer({
        "GET /lender": () => ({ lender: { timeZone } }),
        "GET /rate-sheet": () => EXAMPLE_RATE_SHEET,
        "GET /loans/:id/application": () => ({ items }),
        "GET /loans/:id/verified": () => ({ revision: 0, verified: {} }),
    });
    await signInAs(testUser("officer"));
    showScreen(<Day />);
    expect(await screen.findByText(day)).toBeOnTheScreen();
});
