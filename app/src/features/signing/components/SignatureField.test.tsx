import { signatureSchema } from "@mortgage/core/documents/signature";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { z } from "zod";
import { type TypedForm, useTypedForm } from "@/components/form";
import { showScreen } from "../../../../test/showScreen";
import { SignatureField } from "./SignatureField";

const SCHEMA = z.object({ signature: signatureSchema });

test("a finger draws within the pad from its first move, and each way keeps what it had", async () => {
    const made = jest.fn<void, [TypedForm<z.input<typeof SCHEMA>>]>();
    function Form() {
        const form = useTypedForm(SCHEMA, { signature: "Avery Stone" });
        made(form);
        return <SignatureField form={form} name="signature" />;
    }
    const signature = () => made.mock.lastCall![0].check().data;
    showScreen(<Form />);
    fireEvent.press(await screen.findByRole("radio", { name: "Draw" }));
    const pad = await screen.findByLabelText("Signature pad");
    fireEvent(pad, "layout", { nativeEvent: { layout: { width: 300, height: 120 } } });

    const { handlers, config } = getByGestureTestId("pen") as any;
    expect(config).toMatchObject({ minDist: 0, shouldCancelWhenOutside: false });
    await act(async () => {
        handlers.onBegin({ x: 10, y: 10 });
        handlers.onUpdate({ x: 10.5, y: 10 });
        handlers.onUpdate({ x: 400, y: -20 });
        handlers.onFinalize();
    });
    // prettier-ignore
    expect(signature()).toEqual({ signature: [[[20, 20], [600, 0]]] });

    fireEvent.press(screen.getByRole("radio", { name: "Type" }));
    await screen.findByDisplayValue("Avery Stone");
});
