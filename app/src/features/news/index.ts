// One lazy chunk: code that two chunks share, here the Markdown parser, would load at start-up.
export { default as NewsEditor } from "./screens/NewsEditorScreen";
export { default as NewsList } from "./screens/NewsListScreen";
export { default as NewsPost } from "./screens/NewsPostScreen";
export { default as News } from "./screens/NewsScreen";
