/** The route modules. `expo-router/_ctx` would look for them in the dev project, which has none. */
export const routeContext = require.context('../app', true, /\.tsx$/);

// The router evaluates a route on its first visit, but a lazy screen must register for preloading before that.
for (const key of routeContext.keys()) routeContext(key);
