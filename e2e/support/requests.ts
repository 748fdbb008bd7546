import type { Page, Route } from '@playwright/test';

/** Lets waiting requests, and later ones, reach the server. */
type RestoreRequests = () => Promise<void>;

async function interceptRequests(
  page: Page,
  pathPrefix: string,
  handleRoute: (route: Route) => unknown,
): Promise<RestoreRequests> {
  const isMatch = (url: URL): boolean => url.pathname.startsWith(`/api${pathPrefix}`);
  await page.route(isMatch, handleRoute);
  return () => page.unroute(isMatch);
}

/** Keeps the API requests whose path starts with `pathPrefix` waiting, as a slow network does. */
export function holdRequests(page: Page, pathPrefix: string): Promise<RestoreRequests> {
  return interceptRequests(page, pathPrefix, () => {});
}

/** Answers 500 to the API requests whose path starts with `pathPrefix`. */
export function failRequests(page: Page, pathPrefix: string): Promise<RestoreRequests> {
  return interceptRequests(page, pathPrefix, route => route.fulfill({ status: 500 }));
}
