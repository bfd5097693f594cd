import { sampleApplication } from "@mortgage/core/loan/application/samples";
import { DAY, dayOf, shiftDay } from "@mortgage/core/time/days";
import { expect, test } from "vitest";
import { loanWithCondition, pdfOf } from "../../test/documents";
import { newTeam, serverForFile } from "../../test/server";
import { submittedLoan } from "../demo/application";
import type { Person } from "../demo/caller";
import { advanceLoan } from "../demo/loans";

const server = await serverForFile();
const EDIT = "PATCH /loans/:id/conditions/:conditionId";

const listFor = async (who: Person, id: string) =>
    (await who.call("GET /loans/:id/conditions", { params: { id } })).items;
const newsFor = async (who: Person) => (await who.call("GET /notifications")).items;

test("Submit makes the list, which is voluntary until the Loan Estimate is out", async () => {
    const { borrower, officer } = await newTeam(server);
    const loan = await submittedLoan(borrower);
    const list = await listFor(borrower, loan.id);
    expect(list[0]).toMatchObject({ title: "Photo ID", status: "open" });
    expect(loan.openConditions).toBe(list.length);
    expect(list.every(({ voluntary, detail }) => voluntary && detail)).toBe(true);

    await officer.call("POST /documents", {
        form: { loanId: loan.id, notice: "loan_estimate", file: await pdfOf() },
    });
    expect((await listFor(borrower, loan.id)).some(({ voluntary }) => voluntary)).toBe(false);
});

test("an amendment asks for what is new, drops what is moot, and respects a removal", async () => {
    const { borrower, officer } = await newTeam(server);
    const { id } = await submittedLoan(borrower, { stillLooking: true, program: "usda" });
    const titles = async () => (await listFor(borrower, id)).map(({ title }) => title);
    expect(await titles()).toContain("Income of every adult in the home");
    const [photoId] = await listFor(officer, id);
    await officer.call("DELETE /loans/:id/conditions/:conditionId", {
        params: { id, conditionId: photoId.id },
    });

    const payload = sampleApplication("salaried").property;
    await officer.call("POST /loans/:id/amendments", {
        params: { id },
        body: { step: 1, payload },
    });
    const after = await titles();
    expect(after).toContain("Purchase contract");
    expect(after).not.toContain("Photo ID");
    expect(after).not.toContain("Income of every adult in the home");
    expect(new Set(after).size).toBe(after.length);
    expect((await officer.call("GET /loans/:id", { params: { id } })).openConditions).toBe(
        after.length,
    );
    expect((await newsFor(borrower)).map(({ body }) => body)).toContain("Purchase contract");
});

test("nothing that an agent can read gives away a personal condition, a note or a file's name", async () => {
    const { borrower, officer, agent } = await newTeam(server);
    const { id } = await submittedLoan(borrower, { sample: "selfEmployedCouple" });
    const params = { id };
    const ask = (body: object) =>
        officer.call("POST /loans/:id/conditions", { params, body: body as never });
    await ask({ title: "Survey", detail: "By a licensed surveyor", note: "SECRET fence" });
    const decree = await ask({ title: "SECRET decree", detail: "SECRET detail", personal: true });
    const file = new File([await pdfOf()], "SECRET.pdf");
    const document = await borrower.call("POST /documents", {
        form: { loanId: id, conditionId: decree.id, file },
    });
    await officer.call("POST /documents/:id/review", {
        params: { id: document.id },
        body: { decision: "reject", reason: "Not signed", note: "SECRET note" },
    });

    const everything = (who: Person) =>
        Promise.all([
            listFor(who, id),
            newsFor(who),
            who.call("GET /loans/:id/documents", { params }),
            who.call("GET /loans/:id/home", { params }),
            who.call("GET /documents/:id", { params: { id: document.id } }),
        ]).then((replies) => JSON.stringify(replies));
    expect(await everything(borrower)).toMatch(/SECRET note.*Profit and loss.*SECRET\.pdf/);
    expect(await everything(agent)).not.toMatch(/SECRET|Profit|tax returns|Photo ID|statements/);
    expect(await listFor(agent, id)).toEqual(
        expect.arrayContaining([
            expect.objectContaining({
                title: "Supporting document",
                status: "rejected",
                rejectReason: "Not signed",
            }),
            expect.objectContaining({ title: "Survey", detail: "By a licensed surveyor" }),
            expect.objectContaining({ title: "Purchase contract" }),
        ]),
    );
});

test("a due date brings one reminder, a new date another, and a submitted condition none", async () => {
    const team = await newTeam(server);
    const { params, upload } = await loanWithCondition(team);
    const dueIn = (days: number) =>
        team.officer.call(EDIT, {
            params,
            body: { dueDate: shiftDay(dayOf(server.services.now()), days) },
        });
    async function remindersAfter(days: number) {
        await server.advance(days * DAY);
        await server.runJobs();
        return (await newsFor(team.borrower)).filter(({ title }) => title.startsWith("Reminder"))
            .length;
    }
    await dueIn(5);
    expect([await remindersAfter(2), await remindersAfter(3), await remindersAfter(1)]).toEqual([
        0, 1, 1,
    ]);
    await team.officer.call(EDIT, { params, body: { title: "New survey" } });
    expect(await remindersAfter(1)).toBe(1);
    await dueIn(3);
    expect(await remindersAfter(3)).toBe(2);
    await server.advance(DAY);
    await dueIn(3);
    await upload();
    expect(await remindersAfter(3)).toBe(2);
});

test("clearing accepts the waiting files and closes the condition until it is reopened", async () => {
    const team = await newTeam(server);
    const { params, upload, attempt, documents, loan } = await loanWithCondition(team);
    const counts = () => team.officer.call("GET /loans/:id", { params });
    await upload();
    expect(await counts()).toMatchObject({
        openConditions: loan.openConditions,
        submittedConditions: 1,
    });
    expect(
        (await team.officer.attempt("DELETE /loans/:id/conditions/:conditionId", { params })).json()
            .code,
    ).toBe("has_files");

    await team.officer.call(EDIT, { params, body: { status: "cleared" } });
    expect(await documents()).toMatchObject([{ status: "accepted" }]);
    expect(await counts()).toMatchObject({ submittedConditions: 0, clearedConditions: 1 });
    expect((await attempt(await pdfOf())).json().code).toBe("condition_cleared");

    await team.officer.call(EDIT, { params, body: { status: "open" } });
    expect((await upload()).status).toBe("uploaded");
});

test("a condition of another loan is not found, and a finished loan takes no change", async () => {
    const team = await newTeam(server);
    const { loan, params, attempt } = await loanWithCondition(team);
    const { target } = await loanWithCondition(await newTeam(server));
    const form = { loanId: loan.id, conditionId: target.conditionId, file: await pdfOf() };
    expect((await team.borrower.attempt("POST /documents", { form })).statusCode).toBe(404);

    await advanceLoan(team.officer, loan.id, "withdrawn");
    expect((await attempt(await pdfOf())).json().code).toBe("loan_finished");
    expect((await team.officer.attempt(EDIT, { params, body: { title: "X" } })).json().code).toBe(
        "loan_finished",
    );
});
