import { compareLoans } from "@mortgage/core/finance/compare/compare";
import { verdictOf } from "./verdict";

const loan = (program, rate, downPayment = 80_000) => ({ program, rate, downPayment });
const thirty = loan("conventional30", 6.5);
const broken = loan("fha", 3, 0);

test.each([
    [
        [thirty, loan("conventional15", 5.75)],
        /^The 15-year loan saves (\$\d\d,\d{3}) over 5 years against the 30-year loan, with \1 less interest, but its payment is \$635 a month higher\.$/,
    ],
    [
        [thirty, loan("conventional30", 6), broken],
        /^The 30-year loan B saves .* against the 30-year loan A, with .* less interest, and it has the lowest payment too\.$/,
    ],
    [
        [thirty, { ...loan("conventional30", 6), name: "the bank", points: 1 }],
        /^“the bank” saves .* against the 30-year loan, with .* despite \$3,200 more in fees, and/,
    ],
    [[thirty, thirty], /^The 30-year loan A costs .* the same as the 30-year loan B\.$/],
    [[thirty, broken], /^The 30-year loan costs .* Only the 30-year loan meets/],
    [[thirty], /^The 30-year loan costs .* Add a loan to compare it\.$/],
    [[broken], /^No loan fits yet/],
])("the verdict on %j", (options, told) => {
    const { label, figure, unit, detail } = verdictOf(compareLoans({ price: 400_000, options }));
    expect([label, figure, unit, detail].join(" ")).toMatch(told);
});
