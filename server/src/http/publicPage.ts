import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

const FONT_FILE = createRequire(import.meta.url).resolve(
    "@fontsource-variable/manrope/files/manrope-latin-wght-normal.woff2",
);

const STYLE = `
@font-face{font-family:Manrope;font-weight:200 800;src:url(data:font/woff2;base64,${readFileSync(FONT_FILE, "base64")})}
:root{color-scheme:light dark;--page:#F7F4EF;--card:#FFF;--text:#26231D;--quiet:#656158;--line:#E7E2D8;--link:#0059E0;--edge:#857F73;--bad:#BA1A1A}
@media(prefers-color-scheme:dark){:root{--page:#15130F;--card:#1D1B16;--text:#F2EFE8;--quiet:#A6A095;--line:#2B2820;--link:#7FA9FF;--bad:#FFB4AB}}
body{margin:0;background:var(--page);color:var(--text);font:.9375rem/1.45 Manrope,system-ui,sans-serif;font-variant-ligatures:none;overflow-wrap:anywhere}
main{max-width:30rem;margin:auto;padding:24px 20px;display:grid;gap:16px}
h1,h2,p,dl,dd{margin:0}h1,h2{font-weight:600}h1{font-size:1.4rem;line-height:1.25;margin-bottom:8px}h2{font-size:1rem}
header{border-radius:16px;padding:20px;color:#FFF;background:#BA1A1A}.valid{background:radial-gradient(circle at calc(100% - 35px) 15px,#0000 90px,#FFFFFF0F 91px 124px,#0000 125px),linear-gradient(135deg,#0E7C52,#085C3B)}.expired{background:#6E5410}
dl,address{background:var(--card);border:1px solid var(--line);border-radius:14px;padding:6px 16px}
address{padding:16px 16px 6px;font-style:normal}a{display:block;padding:12px 0;color:var(--link);font-weight:600}dt,.quiet{color:var(--quiet)}.quiet{font-size:.8125rem}
dl div{display:flex;flex-wrap:wrap;justify-content:space-between;column-gap:16px;padding:10px 0}
dl div+div{border-top:1px solid var(--line)}dd{font-weight:600;font-variant-numeric:tabular-nums}
section{display:grid;gap:8px;background:var(--card);border:1px solid var(--line);border-radius:14px;padding:16px}
.action{padding:14px 20px;border-radius:99px;background:#0066FF;color:#FFF;text-align:center;text-decoration:none}
.plain{background:#4A463E}form{display:grid;gap:16px}label{display:block;font-weight:600}.problem{color:var(--bad);font-weight:600}
input,button{font:inherit;font-size:1rem;box-sizing:border-box}button{border:0;font-weight:600;cursor:pointer}button:active{opacity:.8}
input{width:100%;min-height:48px;margin:4px 0;padding:12px;border:1px solid var(--edge);border-radius:12px;background:var(--page);color:inherit}[aria-invalid=true]{border:2px solid var(--bad)}
.tick{display:flex;gap:12px;padding:10px 0;font-weight:400}.tick input{flex:none;width:24px;height:24px;min-height:0;margin:0;accent-color:#0066FF}`;

export class Markup {
    constructor(readonly text: string) {}
}

type Part = string | Markup | Markup[];

function render(part: Part): string {
    if (typeof part === "string") return part.replace(/[&<>"']/g, (c) => `&#${c.charCodeAt(0)};`);
    return [part].flat().reduce((all, { text }) => all + text, "");
}

/** A template in which every plain string is escaped. */
export function markup(fixed: TemplateStringsArray, ...parts: Part[]): Markup {
    return new Markup(String.raw({ raw: fixed }, ...parts.map(render)));
}

export function factList(facts: { label: string; value: string }[]): Markup {
    const rows = facts.map(
        ({ label, value }) => markup`<div><dt>${label}</dt><dd>${value}</dd></div>`,
    );
    return markup`<dl>${rows}</dl>`;
}

/** A page for someone with no app and no sign-in. It needs no script. */
export function wholePage(title: string, body: Markup): string {
    return markup`<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1"><meta name="robots" content="noindex">
<title>${title}</title><style>${new Markup(STYLE)}</style><main>${body}</main></html>`.text;
}
