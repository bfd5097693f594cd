import { create } from "fontkit";
import { expect, test } from "vitest";
import { readPdf } from "../../../test/pdf";
import { Fonts } from "./fonts";
import { renderPdf } from "./render";

async function printed(text: string) {
    return (await readPdf(await renderPdf({ title: "Test" }, (page) => page.text(text)))).text;
}

test.each([
    "Nguyễn Thị Phương Thảo",
    "Łukasz Żółć Şahin Kaʻiulani Ŏ Ǎ",
    "Александра Їжакевич",
    "Γιώργος Παπαδόπουλος",
    "张伟 張偉 髙橋 さくら 﨑 𠮷",
    "김민준",
    "محمد",
    "כהן",
    "लक्ष्मी श्रीनिवासन",
    "สมศักดิ์ น้ำทิพย์",
    "ગુજરાતી ਸਿੰਘ சுப்பிரமணியன்",
    "Արամ ნინო አበበ",
    "အောင်ဆန်းစုကြည် བསྟན་འཛིན ଶ୍ରୀକାନ୍ତ",
    "ᏣᎳᎩ",
])("%s has a glyph for every letter and can be copied", async (name) => {
    for (const { segment } of new Intl.Segmenter().segment(name)) {
        expect(fonts.find(segment, "regular"), segment).toBeDefined();
    }
    expect((await printed(name)).replaceAll(" ", "")).toBe(name.replaceAll(" ", ""));
});

const fonts = new Fonts(create);

test.each(["ကြ", "སྒྲོ", "ଶ୍ରୀ"])("%s is set in a font that joins it", (letter) => {
    expect(fonts.find(letter, "bold")?.familyName).toMatch(/^Noto/);
});

test("Manrope draws what was typed, and no sign in its place", () => {
    expect(fonts.main("regular").layout("501(c)(3)--").glyphs).toHaveLength(11);
});

test("a font used for one document reads the same in the next", async () => {
    await printed("Ž ﬃ Ķ");
    expect(await printed("Z office K")).toBe("Z office K");
});

test("a character that no font has is named, and hidden controls are dropped", async () => {
    expect(await printed("A\u{10FFFD}\u202eB\u0007")).toBe("A[U+10FFFD]B");
});

test("long text and tables go on to numbered pages and lose nothing", async () => {
    const rows = Array.from({ length: 60 }, (_, at) => [`Row${at}`, "W".repeat(50)]);
    const pdf = await renderPdf({ title: "Test", footer: "Foot" }, (page) =>
        page.table([["Name", "Value"], ...rows], { widths: [1, 1], header: true }),
    );
    const { pages, text } = await readPdf(pdf);
    expect(pages.length).toBeGreaterThan(1);
    for (const [at, page] of pages.entries()) {
        expect(page).toMatch(new RegExp(`^Name Value.*Page ${at + 1} of ${pages.length}`));
    }
    expect(text.match(/W/g)).toHaveLength(60 * 50);
});
