/** The files of app/, shared by every entry point. */
export const routeContext = require.context("../app", true, /\.tsx$/);
