import { MarkdownIt } from "react-native-markdown-display";

/** Headings, lists, bold, italics and `https` links. Anything else, HTML included, stays text. */
export const newsMarkdown = MarkdownIt("zero").enable([
    "heading",
    "list",
    "emphasis",
    "link",
    "newline",
    "escape",
]);

newsMarkdown.validateLink = (url: string): boolean => /^https:\/\//i.test(url);
