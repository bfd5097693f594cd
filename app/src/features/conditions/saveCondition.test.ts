import { fakeServer, stopApp } from "../../../test/fakeServer";
import { editCondition } from "./saveCondition";

afterEach(stopApp);

const start = { id: "c", loanId: "l", title: "Decree", detail: "", note: null, dueDate: null };

test.each([
    [true, { title: "Divorce decree" }, { title: "Divorce decree", personal: true }],
    [true, { dueDate: "2027-02-01" }, { dueDate: "2027-02-01" }],
    [true, { personal: false }, { title: "Decree", detail: "", personal: false }],
    [false, { title: "Survey" }, { title: "Survey" }],
])("shown as personal: %s, the edit %j sends %j", async (personal, edit, sent) => {
    const { calls } = fakeServer({ "PATCH /loans/:id/conditions/:conditionId": () => ({}) });
    await editCondition({ ...start, personal }, { ...start, personal, ...edit });
    expect(JSON.parse(calls[0].config.data)).toEqual(sent);
});
