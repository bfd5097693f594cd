import { expect, test } from "vitest";
import { folded } from "./folding";

test.each([
    ["Đặng", "dang"],
    ["Łucja", "lucja"],
    ["SØREN", "soren"],
    ["Weiß", "weiss"],
    ["Yıldız İpek", "yildiz ipek"],
    ["Þóra Sæland", "thora saeland"],
    ["O’Brien Kaʻiulani", "obrien kaiulani"],
    ["王芳", "王芳"],
])("%s is found by %j", (name, typed) => expect(folded(name)).toBe(typed));
