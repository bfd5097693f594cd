import { LOAN_LIMITS } from "@mortgage/core/finance/programs/loanLimits";
import { act, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import { useTypedForm } from "@/components/form";
import { Txt } from "@/components/Txt";
import { fakeServer, refuse, signInAs, stopApp, testUser } from "../../../test/fakeServer";
import { setConnected } from "../../../test/phone";
import { press, showScreen } from "../../../test/showScreen";
import { LimitFiles } from "./components/LimitFiles";
import { PlaceFields } from "./components/PlaceFields";
import { useCountyLimits } from "./hooks/useCounties";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

afterEach(() => act(async () => stopApp()));

const page = (items: object[]) => ({ items, nextCursor: null });
const place = z.object({ state: z.string().nullish(), county: z.string().nullish() });

function Where({ onState }) {
    const form = useTypedForm(place);
    const { state, county } = useWatch({ control: form.control });
    const limits = useCountyLimits(state, county);
    return (
        <>
            <PlaceFields form={form} stateName="state" countyName="county" onState={onState} />
            <Txt>{`${state} ${county} ${limits?.fha?.[0]}`}</Txt>
        </>
    );
}

async function choose(field: RegExp, option: string) {
    await press(field);
    await press(option, "radio");
}

test("a loaded state offers its counties, whose limits need no connection, until the state changes", async () => {
    const travis = { code: "453", name: "Travis", limits: { fha: [571_550] } };
    fakeServer({
        "GET /loan-limits/counties": ({ query }) => page(query.state === "TX" ? [travis] : []),
    });
    await signInAs();
    const onState = jest.fn();
    showScreen(<Where onState={onState} />);
    await choose(/^State/, "Texas");
    await screen.findByRole("button", { name: /^County/ });

    await act(async () => setConnected(false));
    await choose(/^County/, "Travis");
    await choose(/^State/, "Texas");
    screen.getByText("TX 453 571550");

    await choose(/^State/, "Ohio");
    screen.getByText("OH null undefined");
    expect(screen.queryByRole("button", { name: /^County/ })).toBeNull();
    expect(onState.mock.calls).toEqual([
        ["TX", undefined],
        ["OH", "TX"],
    ]);
});

test("of two chosen files, a refused one is named with its cause and the other loads", async () => {
    const loaded: object[] = [];
    const server = fakeServer({
        "GET /loan-limits/files": () => page([...loaded]),
        "POST /loan-limits/files"() {
            if (server.callsTo("POST /loan-limits/files").length === 1)
                throw refuse(400, "invalid", "The file is cut off.");
            loaded.push({ kind: "fha", year: LOAN_LIMITS.year - 1, counties: 3234 });
            return loaded[0];
        },
    });
    await signInAs(testUser("officer"));
    const assets = ["gse.txt", "forward.txt"].map((name) => {
        const file = new File(Paths.cache, name);
        file.write("rows");
        return { name, uri: file.uri };
    });
    jest.mocked(getDocumentAsync).mockResolvedValue({ assets } as never);
    showScreen(<LimitFiles />);
    expect(await screen.findAllByText(/^Not loaded/)).toHaveLength(2);

    await press("Load HUD's files");
    await screen.findByText(/^3,234 counties for \d+\. Load cy\d+-forward-limits\.txt$/);
    screen.getByText("gse.txt was not loaded");
    screen.getByText("The file is cut off.");
});
