/** The route modules. `expo-router/_ctx` would look for them in the dev project, which has none. */
export const routeContext = require.context('../app', true, /\.tsx$/);
