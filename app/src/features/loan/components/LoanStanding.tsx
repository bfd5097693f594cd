import type { LoanHome } from "@mortgage/core/api/home";
import type { ReactElement } from "react";
import { LoanHero } from "./LoanHero";
import { LoanTiles } from "./LoanTiles";
import { NextStepCard } from "./NextStepCard";

/** The top of Loan home, for the borrower and their agent alike. */
export function LoanStanding({ home, own }: { home: LoanHome; own: boolean }): ReactElement {
    return (
        <>
            <NextStepCard home={home} own={own} />
            <LoanHero loan={home.loan} milestones={home.milestones} />
            <LoanTiles loan={home.loan} validLetters={home.validLetters} />
        </>
    );
}
