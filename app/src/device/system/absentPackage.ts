/** Stands in, on the web, for a package that a library asks for and the app has no use for. */
export default null;
