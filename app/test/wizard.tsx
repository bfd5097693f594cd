import { sampleApplication } from "@mortgage/core/loan/application/samples";
import { STEP_KEYS } from "@mortgage/core/loan/application/steps";
import { screen } from "@testing-library/react-native";
import { ConfirmHost } from "@/components/confirm";
import WizardScreen from "@/features/application/screens/WizardScreen";
import { answersOf, drafts } from "@/features/application/storage/drafts";
import { saveStep } from "@/features/application/storage/sync";
import { fakeServer, signInAs } from "./fakeServer";
import { setConnected } from "./phone";
import { showScreen } from "./showScreen";

export const answers = () => answersOf(drafts.useStore.getState().value);

export async function openAt(step, page, steps = [1], sample: any = sampleApplication()) {
    fakeServer();
    await signInAs();
    setConnected(false);
    for (const done of steps)
        await saveStep({ step: done as 1, payload: sample[STEP_KEYS[done]], complete: true });
    await drafts.update((draft) => ({ ...draft, place: { step, page } }));
    showScreen(
        <>
            <WizardScreen />
            <ConfirmHost />
        </>,
    );
    await screen.findByText(`Step ${step} of 6`);
}
