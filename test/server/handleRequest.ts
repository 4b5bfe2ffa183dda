import { requireSession } from './accounts/sessions';
import { HttpError } from './errors';
import { authenticatedRoutes, publicRoutes, type RouteRequest, type Routes } from './routes';
import { BASE_URL, type ServerState } from './state';
import type { ServerRequest, ServerResponse } from './types';

function createMatcher<R>(routes: Routes<R>) {
  const compiledRoutes = Object.entries(routes).map(([pattern, handle]) => ({
    expression: new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
    handle,
  }));
  return (requestLine: string) => {
    for (const { expression, handle } of compiledRoutes) {
      const match = expression.exec(requestLine);
      if (match) return { handle, params: { ...match.groups } as RouteRequest['params'] };
    }
    return undefined;
  };
}

const matchPublicRoute = createMatcher(publicRoutes);
const matchAuthenticatedRoute = createMatcher(authenticatedRoutes);

function dispatchRequest(state: ServerState, request: ServerRequest): ServerResponse {
  const { pathname, searchParams: query } = new URL(request.url, BASE_URL);
  const requestLine = `${request.method.toUpperCase()} ${pathname}`;
  const { body } = request;

  const publicRoute = matchPublicRoute(requestLine);
  if (publicRoute) return publicRoute.handle(state, { params: publicRoute.params, query, body });

  const route = matchAuthenticatedRoute(requestLine);
  if (!route) throw new HttpError(404, 'notFound', `No route matches ${requestLine}`);
  const token = request.headers?.authorization?.replace('Bearer ', '') ?? '';
  const session = requireSession(state, token);
  const isWrite = !requestLine.startsWith('GET ') && !pathname.startsWith('/auth/');
  if (state.switches.isForbidden && isWrite) {
    throw new HttpError(403, 'forbidden', 'Your role does not allow this change.');
  }
  return route.handle(state, { ...session, params: route.params, query, body });
}

export function handleRequest(state: ServerState, request: ServerRequest): ServerResponse {
  try {
    return dispatchRequest(state, request);
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    const { status, headers, code, message } = error;
    return { status, headers, body: { code, message } };
  }
}
