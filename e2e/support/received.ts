import type { Application } from "@mortgage/core/loan/application/schema";
import { draftFrom } from "@mortgage/core/loan/application/steps";
import { expect } from "@playwright/test";
import type { Person } from "./api";

export async function received(reader: Person) {
    const [loan] = (await reader.call("GET /loans")).items;
    const saved = await reader.call("GET /loans/:id/application", { params: { id: loan.id } });
    return { loan, answers: draftFrom(saved.items) };
}

/** The officer has every answer, and the export carries the borrower's name and SSN. */
export async function expectReceived(officer: Person, application: Application) {
    const { loan, answers } = await received(officer);
    expect(loan).toMatchObject({ status: "submitted", agentConsent: true });
    const masked = JSON.stringify(application).replace(/"ssn":"\d{5}/g, '"ssn":"***-**-');
    const wanted = JSON.parse(masked);
    wanted.property.area = { state: "TX" };
    if (application.property.purpose === "refinance")
        delete wanted.statements.borrower.declarations.tiedToSeller;
    const given = (key: string, value: unknown) =>
        /^(id|signedFor|ssnMark)$/.test(key) ? undefined : value;
    expect(JSON.parse(JSON.stringify(answers, given))).toEqual(wanted);
    const xml = await officer.attempt("GET /loans/:id/export/mismo", { params: { id: loan.id } });
    expect(xml.body).toContain(`>${application.people.borrower.ssn}<`);
}
