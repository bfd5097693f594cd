// One lazy chunk: code that two chunks share, here the Markdown parser, would load at start-up.
export { default as NewsEditor } from "./NewsEditorScreen";
export { default as NewsList } from "./NewsListScreen";
export { default as NewsPost } from "./NewsPostScreen";
export { default as News } from "./NewsScreen";
