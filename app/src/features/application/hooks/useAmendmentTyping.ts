import {
    type ApplicationDraft,
    draftFrom,
    type Step,
    STEP_KEYS,
    type StepPayload,
} from "@mortgage/core/loan/application/steps";
import { ANSWERS_VERSION } from "@mortgage/core/loan/application/upgrades";
import { useEffect, useState } from "react";
import { createStore, type StoreApi } from "zustand";
import { amending, forgetAmendment, keepAmendment } from "../storage/amending";

export interface Typing {
    /** The application that the typing started from. */
    base: ApplicationDraft;
    typed: ApplicationDraft;
    note: string;
    seen: number;
    /** It was typed before the app last closed. */
    resumed?: boolean;
    sent?: boolean;
}

function startTyping(loanId: string, step: Step, latest: ApplicationDraft, seen: number): Typing {
    const kept = amending.useStore
        .getState()
        .value.find((each) => each.loanId === loanId && each.step === step);
    if (!kept) return { base: latest, typed: latest, note: "", seen };
    const [base, typed] = [kept.base, kept.typed].map((payload) => ({
        ...latest,
        ...draftFrom([{ step, version: kept.version, payload: payload as StepPayload }]),
    }));
    return { base, typed, note: kept.note, seen: kept.seen, resumed: true };
}

/** An amendment's typing. It is on the phone's disk until it is saved or the officer leaves it. */
export function useAmendmentTyping(
    loanId: string,
    step: Step,
    latest: ApplicationDraft,
    seen: number,
): StoreApi<Typing> {
    const [store] = useState(() => createStore(() => startTyping(loanId, step, latest, seen)));
    useEffect(() => {
        const part = STEP_KEYS[step];
        const stop = store.subscribe(({ base, typed, note, seen, sent }) => {
            if (sent) return forgetAmendment(loanId, step);
            keepAmendment({
                loanId,
                step,
                version: ANSWERS_VERSION,
                base: base[part],
                typed: typed[part],
                note,
                seen,
            });
        });
        return () => {
            stop();
            forgetAmendment(loanId, step);
        };
    }, [store, loanId, step]);
    return store;
}
